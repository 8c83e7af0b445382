import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createSegmentWriter } from '../segmentWriter.js'

/** Applies `[position, text]` writes and resolves to the `[index, text]` segments in the order of their output. */
async function collectSegments (writes) {
  const segments = []
  const writeSegment = (index, bytes) => { segments.push([index, bytes.toString()]) }
  const chunks = writes.map(([position, text]) => ({ position, data: Buffer.from(text) }))
  await ReadableStream.from(chunks).pipeTo(createSegmentWriter({ segmentSizeBytes: 4, writeSegment }))
  return segments
}

test('writes are cut at segment boundaries, and segment 0 comes last', async () => {
  assert.deepEqual(await collectSegments([[0, 'abc'], [3, 'defghij']]), [[1, 'efgh'], [2, 'ij'], [0, 'abcd']])
})

test('a file shorter than a segment is one short segment', async () => {
  assert.deepEqual(await collectSegments([[0, 'ab']]), [[0, 'ab']])
})

test('a file that ends on a boundary has no empty segment', async () => {
  assert.deepEqual(await collectSegments([[0, 'abcdefgh']]), [[1, 'efgh'], [0, 'abcd']])
})

test('segment 0 can be rewritten until the end', async () => {
  const segments = await collectSegments([[0, 'abcdefghij'], [1, 'XY']])

  assert.deepEqual(segments.at(-1), [0, 'aXYd'])
})

test('a write to a segment that is already stored is rejected', async () => {
  await assert.rejects(collectSegments([[0, 'abcdefghij'], [5, 'X']]), /write to segment 1 while segment 2 is open/)
})
