import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { advanceTime } from '../../../test-support/advanceTime.js'
import { publishToRecipient } from '../../../test-support/alerts.js'
import { postComment } from '../../../test-support/pages.js'
import { SPAM_TEXT } from '../../../test-support/smtpListener.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { disableUser } from '../../accounts/disableUser.js'
import { buildCommentEmail } from '../buildCommentEmail.js'

const server = await startTestServer()
after(() => server.close())

const getSubjects = (user) => server.smtp.getMessagesTo(user.email).map(({ subject }) => subject)

async function createCommentedReport (commentFields) {
  const { user, report } = await publishToRecipient(server, { jobName: 'Mill Lane' })
  await postComment(server, report, commentFields)
  await server.drainJobs()
  return { user, report }
}

test('the first comment is emailed to the reporter at once, with its time code and a link', async () => {
  const { user, report } = await createCommentedReport({ authorName: 'Tom', body: 'Is this slate loose?', videoTimeS: 1 })

  const [message] = server.smtp.getMessagesTo(user.email)

  assert.equal(message.subject, 'New comment: Mill Lane')
  assert.match(message.text, /Tom at 0:01:\nIs this slate loose\?/)
  assert.ok(message.html.includes(`${report.shareUrl}?viewer=sender#comments`))
})

test('markup in a comment stays text', async () => {
  const { user } = await createCommentedReport({ authorName: '<i>Tom</i>', body: '<i>Thanks</i>' })

  const [{ html }] = server.smtp.getMessagesTo(user.email)

  assert.match(html, /&lt;i&gt;Thanks/)
  assert.doesNotMatch(html, /<i>/)
})

test('a report gets no second email within 10 minutes', async () => {
  const { user, report } = await createCommentedReport()
  await postComment(server, report, { body: 'Second' })

  await advanceTime(server, { minutes: 9 })

  assert.deepEqual(getSubjects(user), ['New comment: Mill Lane'])
})

test('the comments of those 10 minutes go together in the next email, and only in it', async () => {
  const { user, report } = await createCommentedReport()
  await postComment(server, report, { body: 'Second' })
  await postComment(server, report, { body: 'Third' })
  await server.drainJobs()

  await advanceTime(server, { minutes: 10 })
  await advanceTime(server, { minutes: 10 })

  assert.deepEqual(getSubjects(user), ['New comment: Mill Lane', '2 new comments: Mill Lane'])
  assert.match(server.smtp.getMessagesTo(user.email)[1].text, /Second[^]+Third/)
})

test('a comment posted while an email is being sent goes in the next one', async (context) => {
  const { user, report } = await publishToRecipient(server)
  await postComment(server, report, { body: 'First' })
  const postSecondComment = () => postComment(server, report, { body: 'Second' })
  context.mock.method(server.dependencies.mailer, 'sendMail', postSecondComment, { times: 1 })
  await server.drainJobs()

  await advanceTime(server, { minutes: 10 })

  assert.match(server.smtp.getMessagesTo(user.email)[0].text, /^New comment[^]+Second/)
})

test('a comment is emailed once an SMTP failure ends', async () => {
  const { user, report } = await publishToRecipient(server)
  server.smtp.setFailure(451, user.email)
  await postComment(server, report)
  await server.drainJobs()

  server.smtp.setFailure(null)
  await server.drainJobs()

  assert.deepEqual(getSubjects(user), ['New comment: Video report'])
})

test('an email to a rejected address is not retried', async () => {
  const { user, report } = await publishToRecipient(server)
  server.smtp.setFailure(550, user.email)
  await postComment(server, report)
  await server.drainJobs()

  server.smtp.setFailure(null)
  await advanceTime(server, { minutes: 10 })

  assert.deepEqual(getSubjects(user), [])
})

test('a comment that a spam filter refuses does not block the emails of later comments', async () => {
  const { user, report } = await createCommentedReport({ body: SPAM_TEXT })
  await postComment(server, report)

  await advanceTime(server, { minutes: 10 })

  assert.deepEqual(getSubjects(user), ['New comment: Mill Lane'])
})

test('a disabled user gets no comment email', async () => {
  const { user, report } = await publishToRecipient(server)
  await disableUser(server.dependencies, user.email)

  await postComment(server, report)
  await server.drainJobs()

  assert.deepEqual(getSubjects(user), [])
})

test('an email quotes 20 comments and counts the rest', () => {
  const comments = Array.from({ length: 23 }, (_, id) => ({ id, authorName: 'Tom', body: 'Thanks', videoTimeS: null }))

  const { text } = buildCommentEmail(server.dependencies.config, 'maya@example.com', { publicToken: 'token' }, comments)

  assert.equal(text.match(/Thanks/g).length, 20)
  assert.match(text, /And 3 more on the report page\./)
})
