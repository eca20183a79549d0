import type { BodyOf } from '@tfr/contract';
import { useState } from 'react';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { newId } from '../../../utils/newId';
import { changedFields, type Confirmation, type Write } from '../form';

type Batch = Required<BodyOf<'POST /meets/:id/setup'>>;

interface Saving<Fields> {
  save: (fields: Fields, query: Confirmation) => Promise<unknown>;
  remove: Write;
  /** For a new thing only: once it is saved, clears the form for the next. */
  next: (clear: () => void) => (() => void) | undefined;
}

/** The writes of a form for one of a meet's things. A new one keeps its id, so that a retry makes no twin. */
export function useSaving<Kind extends keyof Batch>(
  kind: Kind,
  meetId: string,
  asOpened: { id: string } | undefined,
): Saving<Batch[Kind][number]> {
  const [freshId, setFreshId] = useState(newId);
  const id = asOpened?.id ?? freshId;
  const things: keyof Batch = kind;
  const add = useApiMutation('POST /meets/:id/setup');
  const edit = useApiMutation(`PUT /${things}/:id`);
  const remove = useApiMutation(`DELETE /${things}/:id`);
  return {
    save: (fields, query) =>
      asOpened
        ? edit.mutateAsync({ id, query, body: changedFields<object>(asOpened, fields) })
        : add.mutateAsync({ id: meetId, query, body: { [kind]: [{ ...fields, id }] } }),
    remove: (query) => remove.mutateAsync({ id, query }),
    next: (clear) =>
      asOpened
        ? undefined
        : () => {
            setFreshId(newId());
            clear();
          },
  };
}
