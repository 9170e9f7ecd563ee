import { createFakeFiles, type FakeFiles, type SharedFile } from '../../fakes/createFakeFiles';

function downloadFile({ name, mimeType, text }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Sharing downloads the file, and picking opens the browser's file chooser. */
export function createBrowserFiles(): FakeFiles {
  const files = createFakeFiles(downloadFile);
  return {
    ...files,
    async pickFile() {
      const presetFile = await files.pickFile();
      if (presetFile) {
        return presetFile;
      }
      const file = await openFileChooser();
      return file ? { name: file.name, sizeInBytes: file.size, readText: () => file.text() } : null;
    },
  };
}
