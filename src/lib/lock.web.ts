function connect(name: string, version?: number) {
  return new Promise<{ database: IDBDatabase; upgraded: boolean }>((resolve, reject) => {
    const request = indexedDB.open(name, version);
    let upgraded = false;
    request.onupgradeneeded = () => {
      upgraded = true;
    };
    request.onsuccess = () => resolve({ database: request.result, upgraded });
    request.onerror = () => reject(request.error);
  });
}

/**
 * Takes the right to write to the named store, and returns the way to give it up. The tab that has
 * it hears `onWanted`, and the new one waits until that tab lets go or is closed.
 *
 * The lock is a connection to an empty database, whose version can rise only once every other
 * connection is closed. Web Locks would not do: a server reached over plain HTTP has none.
 */
export async function takeLock(name: string, onWanted: () => void): Promise<() => void> {
  let version: number | undefined;
  for (;;) {
    const { database, upgraded } = await connect(`${name}-lock`, version);
    if (upgraded) {
      database.onversionchange = onWanted;
      return () => database.close();
    }
    version = database.version + 1;
    database.close();
  }
}
