import { blinkingEye } from './blinkingEye';
import { bouncingBall } from './bouncingBall';
import { stickmanWave } from './stickmanWave';
import type { Template } from './Template';
import { walkingBlob } from './walkingBlob';

export const TEMPLATES: Template[] = [bouncingBall, stickmanWave, walkingBlob, blinkingEye];
