import type { FailureReason } from './updateRules';

export type UpdateStatus =
  | { phase: 'idle' | 'checking' | 'up_to_date' | 'installing' | 'installed' | 'offline' }
  | { phase: 'awaiting_connection' | 'awaiting_anchor_watch'; sizeBytes: number }
  | { phase: 'downloading'; receivedBytes: number; sizeBytes: number }
  | { phase: 'failed'; reason: FailureReason };
