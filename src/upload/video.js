import { getSegmentCount, getSegmentRange, SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { VideoFileError } from './errors.js'

export function listIndexes (count) {
  return Array.from({ length: count }, (_, index) => index)
}

/** Describes the finished video of a queue item, and reads it one segment at a time. */
export async function openVideo (videoFiles, { localFileUri: path, mode }) {
  const sizeBytes = path && await videoFiles.getSize(path)
  if (!sizeBytes) throw new VideoFileError('file_missing', `video file ${path} is missing or empty`)
  const segmentSizeBytes = SEGMENT_SIZE_BYTES_BY_MODE[mode]

  function readSegment (index) {
    const { offset, length } = getSegmentRange(index, sizeBytes, segmentSizeBytes)
    return videoFiles.readRange(path, offset, length)
  }

  return { path, sizeBytes, segmentIndexes: listIndexes(getSegmentCount(sizeBytes, segmentSizeBytes)), readSegment }
}
