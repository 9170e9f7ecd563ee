import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { defineQuery, type QueryResult, skipToken } from '../../shared/store/defineQuery';
import { dataChanged, useAppDispatch } from '../../shared/store/thunk';
import { useSetting } from '../settings/settingsSlice';
import { buildSnapshot } from './buildSnapshot';
import { selectHomeWidget } from './homeWidgetSlice';
import { readSnapshotSource } from './readSnapshotSource';
import { parseSnapshot, type Snapshot } from './snapshot';

const useSnapshotWithPlus = defineQuery('homeWidgetSnapshotWithPlus', async services =>
  buildSnapshot({ ...(await readSnapshotSource(services)), plus: true }),
);

/** The stored snapshot or, on the free tier, the one that Plus would store. */
export function usePreviewSnapshot(): QueryResult<Snapshot> {
  const dispatch = useAppDispatch();
  const hasPlus = useSetting('plus');
  const { stored, hasUpdateFailed } = useSelector(selectHomeWidget);
  const json = stored?.json ?? null;
  const data = useMemo(() => parseSnapshot(json) ?? undefined, [json]);
  const snapshotWithPlus = useSnapshotWithPlus(hasPlus ? skipToken : undefined);
  return hasPlus
    ? { data, isError: hasUpdateFailed, retry: () => dispatch(dataChanged()) }
    : snapshotWithPlus;
}
