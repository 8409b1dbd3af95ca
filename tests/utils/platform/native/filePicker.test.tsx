import { createFileSystem, createNativeError, loadAdapter } from './loadAdapter';

function setUp(bytes: Buffer, reportedSize: number | null = bytes.length) {
  const fileSystem = createFileSystem();
  const picker = {
    pick: jest
      .fn()
      .mockResolvedValue([{ uri: 'content://documents/1', name: 'log.csv', size: reportedSize }]),
    keepLocalCopy: jest.fn(async (): Promise<object[]> => {
      fileSystem.files.set('/app cache/1/import.csv', bytes);
      return [{ status: 'success', localUri: 'file:///app%20cache/1/import.csv' }];
    }),
  };
  const { filePicker } = loadAdapter('filePicker', {
    ReactNativeFs: fileSystem.module,
    RNDocumentPicker: picker,
  });
  return { pickFile: () => filePicker.pickTextFile({ maxBytes: 20 }), picker, fileSystem };
}

it('returns the name and the text of the file', async () => {
  const { pickFile } = setUp(Buffer.from('Temp °C'));

  expect(await pickFile()).toEqual({ status: 'picked', fileName: 'log.csv', text: 'Temp °C' });
});

it('leaves no copy in the cache', async () => {
  const { pickFile, fileSystem } = setUp(Buffer.from('pH'));

  await pickFile();

  expect(fileSystem.files.size).toBe(0);
});

it('reports a dismissed picker as cancelled', async () => {
  const { pickFile, picker } = setUp(Buffer.from('pH'));
  picker.pick.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED', 'user canceled'));

  expect(await pickFile()).toEqual({ status: 'cancelled' });
});

it('refuses a large file without copying it', async () => {
  const { pickFile, picker } = setUp(Buffer.alloc(21));

  expect(await pickFile()).toEqual({ status: 'tooLarge' });
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
});

it('refuses a large file of unreported size without reading it', async () => {
  const { pickFile, fileSystem } = setUp(Buffer.alloc(21), null);

  expect(await pickFile()).toEqual({ status: 'tooLarge' });
  expect(fileSystem.module.readFile).not.toHaveBeenCalled();
});

it.each(['latin1', 'utf16le'] as const)('refuses text encoded as %s', async (encoding) => {
  const { pickFile } = setUp(Buffer.from('Temp °C', encoding));

  expect(await pickFile()).toEqual({ status: 'notUtf8' });
});

it('rejects when a file in the cloud cannot be downloaded', async () => {
  const { pickFile, picker } = setUp(Buffer.from('pH'));
  picker.keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No connection' }]);

  await expect(pickFile()).rejects.toThrow('No connection');
});
