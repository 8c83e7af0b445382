import { idSchema } from '@sitereel/contract'
import { z } from 'zod'

export const idParamsSchema = z.object({ id: idSchema })
