export const MAX_RECORDING_DURATION_S = 600
export const MAX_VIDEO_BYTES = 2 * 1024 ** 3

export const MAX_LOGO_BYTES = 2 * 1024 ** 2
export const MAX_LOGO_PIXELS = 50_000_000

export const MAX_NAME_LENGTH = 80
export const MAX_COMPANY_NAME_LENGTH = 120
export const MAX_EMAIL_LENGTH = 254
export const MAX_JOB_NAME_LENGTH = 120
export const MAX_COMMENT_BODY_LENGTH = 1000

export const MAX_RECIPIENTS_PER_REPORT = 50
export const MAX_RECIPIENTS_PER_USER = 5000

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_TTL_MINUTES = 10

export const TRIAL_DAYS = 30
export const RENEWAL_GRACE_DAYS = 7
export const RETENTION_DAYS = 365
