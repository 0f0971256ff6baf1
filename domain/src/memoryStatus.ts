import { MIN_SUBMITTABLE_BODY_LENGTH } from './limits';
import { measureTextLength } from './text';

export const MEMORY_STATUSES = ['draft', 'pending', 'active', 'rejected'] as const;
export type MemoryStatus = (typeof MEMORY_STATUSES)[number];
export type MemoryEvent = 'edit' | 'submit' | 'activate' | 'reject' | 'deactivate';

const TRANSITIONS: Record<MemoryStatus, Partial<Record<MemoryEvent, MemoryStatus>>> = {
  draft: { edit: 'draft', submit: 'pending' },
  pending: { edit: 'pending', activate: 'active', reject: 'rejected' },
  active: { edit: 'pending', deactivate: 'rejected' },
  rejected: { edit: 'draft' },
};

/** Returns the status after `event`, or null if `status` does not allow it. */
export function getNextStatus(status: MemoryStatus, event: 'edit'): MemoryStatus;
export function getNextStatus(status: MemoryStatus, event: MemoryEvent): MemoryStatus | null;
export function getNextStatus(status: MemoryStatus, event: MemoryEvent): MemoryStatus | null {
  return TRANSITIONS[status][event] ?? null;
}

/** A submitted memory must keep meeting the submit requirements through every edit. */
export function isSubmitted(status: MemoryStatus): boolean {
  return status === 'pending' || status === 'active';
}

export const SUBMIT_REQUIREMENTS_MESSAGE = `Add a photo, video, sound or text item, or a story of at least ${MIN_SUBMITTABLE_BODY_LENGTH} characters.`;

export function meetsSubmitRequirements(content: { body: string; mediaCount: number }): boolean {
  return content.mediaCount > 0 || measureTextLength(content.body) >= MIN_SUBMITTABLE_BODY_LENGTH;
}
