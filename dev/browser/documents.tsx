import type {
  Documents,
  OutgoingFile,
  SourceFolder,
} from '../../src/ports/Documents';
import type { SourceFile } from '../../src/ports/Files';
import type { HostApi } from '../bridge/HostApi';
import { FolderChooser } from './FolderChooser';
import { showDialog } from './showDialog';

export function createBrowserDocuments(host: HostApi): Documents {
  function offerAll(files: FileList | null | undefined): Promise<SourceFile[]> {
    return Promise.all(Array.from(files ?? [], file => offer(host, file)));
  }

  const pickFiles = async () => offerAll(await chooseFiles());

  async function download({ path, name }: OutgoingFile): Promise<boolean> {
    const link = document.createElement('a');
    link.href = await host.publishFile(path);
    link.download = name;
    link.click();
    return true;
  }

  void host.onFileWanted(async name => {
    await showDialog('Pick the file again', close => (
      <>
        <p>
          A browser forgets its files when the page reloads. Pick “{name}” again
          to carry on.
        </p>
        <footer>
          <button onClick={() => close(null)}>Not now</button>
          <button onClick={() => pickFiles().then(close)}>Pick file</button>
        </footer>
      </>
    ));
  });

  return {
    pickFiles,

    pickFolder: () =>
      showDialog<SourceFolder>('Choose a folder', close => (
        <FolderChooser host={host} onDone={close} />
      )),

    // Dropping a file on the page is the browser's "Open with".
    onOpened(listener) {
      window.ondragover = event => event.preventDefault();
      window.ondrop = event => {
        event.preventDefault();
        void offerAll(event.dataTransfer?.files).then(listener);
      };

      return () => {
        window.ondragover = window.ondrop = null;
      };
    },

    save: download,
    share: download,
  };
}

function chooseFiles(): Promise<FileList | null> {
  const input = document.body.appendChild(document.createElement('input'));
  input.type = 'file';
  input.multiple = true;
  input.hidden = true;

  return new Promise<FileList | null>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files);
    input.click();
  }).finally(() => input.remove());
}

async function offer(host: HostApi, file: File): Promise<SourceFile> {
  const facts = { name: file.name, size: file.size, mtime: file.lastModified };

  const uri = await host.offerFile({
    ...facts,
    async sendSlice(url, offset, length) {
      const reply = await fetch(url, {
        method: 'PUT',
        body: file.slice(offset, offset + length),
      });
      if (!reply.ok) {
        throw new Error(`The host refused a slice of ${file.name}`);
      }
    },
  });

  return { ...facts, uri };
}
