import { getReport } from '../../server/test-support/reports.js'
import { getButton, getField } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { UNUSUAL_COMMENTS } from './pageStates.js'
import { getComments, openPublishedReport, submitComment } from './reportPage.js'

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? 'with JavaScript' : 'without JavaScript', () => {
    test.use({ javaScriptEnabled })

    test('a posted comment appears, and the text field is cleared', async ({ page, server }) => {
      await openPublishedReport(page, server)

      await submitComment(page, { authorName: 'Priya Shah', body: 'Flashing looks fine.' })

      await expect(getComments(page)).toHaveText([/Priya Shah.*Flashing looks fine\./s])
      await expect(getComments(page)).toBeInViewport()
      await expect(getField(page, 'Comment')).toHaveValue('')
    })

    test('a missing name is explained beside its field, and the text is kept', async ({ page, server }) => {
      await openPublishedReport(page, server)

      await submitComment(page, { authorName: '', body: 'Flashing looks fine.' })

      await expect(page.getByText('Enter your name.')).toBeInViewport()
      await expect(getField(page, 'Your name')).toHaveAccessibleDescription('Enter your name.')
      await expect(getField(page, 'Comment')).toHaveValue('Flashing looks fine.')
    })
  })
}

test('typing in an invalid field removes its error', async ({ page, server }) => {
  await openPublishedReport(page, server)
  await submitComment(page, { authorName: '' })
  await expect(getField(page, 'Your name')).toBeFocused()

  await page.keyboard.type('T')

  await expect(page.getByText('Enter your name.')).toBeHidden()
})

test('a double click posts once', async ({ page, server }) => {
  const { client, report } = await openPublishedReport(page, server)
  await getField(page, 'Your name').fill('Tom Reeve')
  await getField(page, 'Comment').fill('Thanks')

  await getButton(page, 'Post comment').dblclick()

  await expect(getComments(page)).toHaveCount(1)
  expect((await getReport(client, report.id)).commentCount).toBe(1)
})

test('after a lost response, trying again posts the kept text once', async ({ page, server }) => {
  await openPublishedReport(page, server)
  await page.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await submitComment(page, { body: 'Flashing looks fine.' })
  await expect(page.getByText('Your text is still here. Try again.')).toBeVisible()

  await getButton(page, 'Post comment').click()

  await expect(getComments(page)).toHaveText([/Flashing looks fine\./])
  await expect(page.getByText('Comment not posted')).toBeHidden()
})

test('a comment on a report that was removed meanwhile says so, and the text is kept', async ({ page, server }) => {
  const { client } = await openPublishedReport(page, server)
  await client.delete('/me')

  await submitComment(page, { body: 'Flashing looks fine.' })

  await expect(page.getByText('This report is no longer available.')).toBeVisible()
  await expect(getField(page, 'Comment')).toHaveValue('Flashing looks fine.')
})

test('any script and markup show as typed', async ({ page, server }) => {
  await openPublishedReport(page, server)

  for (const comment of UNUSUAL_COMMENTS) {
    await submitComment(page, comment)

    await expect(getComments(page).last()).toContainText(comment.authorName)
    expect(await getComments(page).last().innerText()).toContain(comment.body)
  }
})

test('a right-to-left comment is laid out right to left', async ({ page, server }) => {
  await openPublishedReport(page, server)

  await submitComment(page, { body: 'תודה רבה!' })

  await expect(getComments(page).getByText('תודה רבה!')).toHaveCSS('direction', 'rtl')
})

test('the counter counts a line break and an emoji as one character each', async ({ page, server }) => {
  await openPublishedReport(page, server)

  await getField(page, 'Comment').fill('ok\n👍')

  await expect(page.getByText('4 / 1,000')).toBeVisible()
})
