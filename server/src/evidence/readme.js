import { formatUtcTimestamp } from '../dates.js'

/** README.txt of the evidence archive. It holds no user text, which could pose as an instruction. */
export function renderReadme ({ publicUrl }, report, videoName) {
  return `SITEREEL EVIDENCE PACK

Report    ${report.id}
Received  ${formatUtcTimestamp(report.receivedAt)}
Server    ${publicUrl}

To read the report and watch the video, unzip this pack and open report.html.
If the video does not play there, open ${videoName} in a video player.
Keep the files together. They can still be checked after the report page expires.


WHAT IS INSIDE

${videoName}        The original video, exactly as the server received it
manifest.json    The video's SHA-256 hash, its times, its location and its sender
manifest.sig     The server's Ed25519 signature of manifest.json
signing-key.pem  The server's public key
SHA256SUMS       The hash of every other file
report.html      The report page, with its comments at the time of this download


HOW TO CHECK IT

Run these commands in the unzipped folder. You need sha256sum and OpenSSL 3.
On Windows, Git Bash has both. On a Mac, use "shasum -a 256" for sha256sum, and
run "brew install openssl" first: the built-in openssl cannot do step 2.

1. Check that no file is damaged. Every line must end in "OK".

    sha256sum -c SHA256SUMS

2. Check the signature. It must say "Signature Verified Successfully".

    openssl pkeyutl -verify -pubin -inkey signing-key.pem -rawin -in manifest.json -sigfile manifest.sig

3. Check that this is the video that was signed. The result must be the same as
   "sha256" in manifest.json. Don't skip this step: SHA256SUMS is not signed.

    sha256sum ${videoName}

4. Check that the key is the server's, since anyone can sign with a key of their
   own. The text of signing-key.pem must be the same as the text at

   ${publicUrl}/signing-key.pem

   Confirm that address from a link you trust, such as the original email, and
   not from this file alone.


WHAT THIS SHOWS

If all four checks pass, the server states that it had this exact video at
"receivedAt", and neither the video nor the manifest has changed since signing.

The time of recording and the location came from the phone. The job name and the
sender's details were typed by the sender. The server could not confirm them, or
what happened in front of the camera. Comments and report.html are not signed,
and commenters' names are not verified.
`
}
