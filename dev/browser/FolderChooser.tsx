import { useCallback, useState } from 'react';
import { useQuery } from '../../src/hooks/useQuery';
import type { SourceFolder } from '../../src/ports/Documents';
import type { HostApi } from '../bridge/HostApi';

interface Props {
  host: HostApi;
  onDone(folder: SourceFolder | null): void;
}

/** Chooses on the host's disk, since a browser's copy could not be rescanned. */
export function FolderChooser({ host, onDone }: Props) {
  const [path, setPath] = useState<string | null>(null);
  const { data: listing, loading } = useQuery(
    useCallback(() => host.browseFolder(path), [host, path]),
  );

  return (
    <form
      onSubmit={event => {
        event.preventDefault();
        onDone(listing ? { uri: listing.path, name: listing.name } : null);
      }}
    >
      <input
        aria-label="Folder path"
        value={path ?? listing?.path ?? ''}
        onChange={event => setPath(event.target.value)}
      />

      <nav aria-label="Folders">
        {listing &&
          [{ name: '↑ Up', path: listing.parent }, ...listing.folders].map(
            folder => (
              <button
                key={folder.name}
                type="button"
                onClick={() => setPath(folder.path)}
              >
                {folder.name}
              </button>
            ),
          )}
      </nav>

      <p>{listing ? `Files here: ${listing.fileCount}` : 'No such folder.'}</p>

      <footer>
        <button type="button" onClick={() => onDone(null)}>
          Cancel
        </button>
        <button disabled={loading || !listing}>Choose this folder</button>
      </footer>
    </form>
  );
}
