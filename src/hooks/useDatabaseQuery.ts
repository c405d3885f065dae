import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { AppDatabase } from '../database/AppDatabase';
import { useServices } from './useServices';

/**
 * Returns the result of `loadData`, and reloads it after each database write. The result is
 * undefined until the first load; when `loadData` changes, the previous result stays until the next.
 * `loadData` must have a stable identity.
 */
export function useDatabaseQuery<Data>(
  loadData: (database: AppDatabase) => Promise<Data>,
): Data | undefined {
  const { database } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [data, setData] = useState<Data>();

  useEffect(() => {
    let latestLoad: Promise<Data> | null = null;
    let latestData: Data | undefined;

    function reloadData() {
      const load = loadData(database);
      latestLoad = load;
      load.then(loadedData => {
        if (load === latestLoad && !isEqual(loadedData, latestData)) {
          latestData = loadedData;
          setData(loadedData);
        }
      }, showBoundary);
    }

    reloadData();
    const unsubscribe = database.subscribeToChanges(reloadData);
    return () => {
      latestLoad = null;
      unsubscribe();
    };
  }, [database, loadData, showBoundary]);

  return data;
}
