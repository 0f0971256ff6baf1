import {
  MAX_MEDIA_ITEM_COUNT,
  normalizeSignedAngleDeg,
  type Coordinates,
  type MemoryStatus,
} from '@thenabouts/domain';

import type { Draft } from '@/models/draft';
import type { PickedFile } from '@/models/media';
import type { PlatformServices } from '@/models/services';

import type { TextFieldName } from './draftContent';
import {
  appendItem,
  createDraftFromMemory,
  markEdited,
  removeItem,
  updateItem,
} from './draftEdits';
import type { DraftPruner } from './draftPruner';
import { importPickedFile } from './importPickedFile';
import { resolveConflict } from './mergeServerCopy';
import type { SyncEngine } from './syncEngine';
import { resolvePlaceLabel, type SyncContext } from './syncPass';

/** Seven decimal places are about a centimetre. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(7));

/** What an owner can do to a draft. Each change is in storage when its command returns. */
export function createDraftCommands(
  context: SyncContext,
  engine: SyncEngine,
  pruner: DraftPruner,
  services: Pick<PlatformServices, 'mediaPicker' | 'createUuid'>,
) {
  const { repository, uploader } = context;

  function editDraft(id: string, transform: (draft: Draft) => Draft) {
    repository.updateDraft(id, (draft) => markEdited(transform(draft)));
    engine.scheduleSync(id);
  }

  function updateAndSync(id: string, transform: (draft: Draft) => Draft) {
    repository.updateDraft(id, transform);
    return engine.retrySync(id);
  }

  return {
    setField: (id: string, name: TextFieldName, text: string) =>
      editDraft(id, (draft) => ({ ...draft, fields: { ...draft.fields, [name]: text } })),

    moveSpot: (id: string, { lat, lng }: Coordinates) => {
      const spot = {
        lat: roundDegrees(lat),
        // A map that was panned across the antimeridian reports longitudes beyond ±180°.
        lng: roundDegrees(normalizeSignedAngleDeg(lng)),
        placeLabel: null,
        isLabelResolved: false,
      };
      const previous = repository.getDraft(id)?.fields.spot;
      if (previous?.lat === spot.lat && previous.lng === spot.lng) return;
      editDraft(id, (draft) => ({ ...draft, fields: { ...draft.fields, spot } }));
      void resolvePlaceLabel(context, id);
    },

    addTextItem: (id: string) => {
      const item = { kind: 'text', textContent: '', durationSec: null, file: null } as const;
      editDraft(id, (draft) =>
        draft.items.length < MAX_MEDIA_ITEM_COUNT
          ? appendItem(draft, { ...item, id: services.createUuid() })
          : draft,
      );
    },

    setItemText: (id: string, itemId: string, textContent: string) =>
      editDraft(id, (draft) => updateItem(draft, itemId, { textContent, failure: null })),

    removeItem: (id: string, itemId: string) => {
      uploader.abortUpload(itemId);
      editDraft(id, (draft) => removeItem(draft, itemId));
    },

    /**
     * Adds the files that `pickFiles` resolves to, and returns the distinct messages of those that
     * were refused. Rejects as `pickFiles` does.
     */
    addFiles: async (id: string, pickFiles: () => Promise<PickedFile[]>): Promise<string[]> => {
      const releaseDraft = pruner.retainDraft(id);
      const setPicking = (isPicking: boolean) =>
        repository.updateDraft(id, (draft) => ({ ...draft, isPicking }));
      const refusals = new Set<string>();
      try {
        setPicking(true);
        for (const file of await pickFiles()) {
          const refusal = await importPickedFile(services, repository, id, file);
          if (refusal) refusals.add(refusal);
          else void engine.syncDraft(id);
        }
        return [...refusals];
      } finally {
        setPicking(false);
        releaseDraft();
      }
    },

    retryItem: (id: string, itemId: string) =>
      updateAndSync(id, (draft) => updateItem(draft, itemId, { failure: null })),

    /** Releases the held changes. `approvedStatus` is the status that the owner saw. */
    saveChanges: (id: string, approvedStatus: MemoryStatus = 'draft') =>
      updateAndSync(id, (draft) => ({ ...draft, approvedStatus, isDeletedElsewhere: false })),

    discardChanges: (id: string) => {
      uploader.abortUpload(id);
      return updateAndSync(id, (draft) =>
        draft.serverCopy ? createDraftFromMemory(draft.serverCopy, draft.ownerId) : draft,
      );
    },

    resolveConflict: (id: string, keptSide: 'local' | 'remote') =>
      updateAndSync(id, (draft) => resolveConflict(draft, keptSide)),
  };
}
