import { phoneFileTransfer } from './phoneFileTransfer';

const mockHandle = { offset: 0, readBytes: jest.fn(), close: jest.fn() };
const mockFile = {
  size: 9000,
  exists: true,
  delete: jest.fn(),
  open: () => mockHandle,
  upload: jest.fn(),
  write: jest.fn(),
};

jest.mock('expo-file-system', () => ({
  File: Object.assign(
    jest.fn(() => mockFile),
    { downloadFileAsync: jest.fn() },
  ),
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'cache' },
  UploadType: { MULTIPART: 1 },
}));

const { File } = jest.requireMock('expo-file-system');
const uploadRequest = { url: 'url', fileUri: 'a.jpg', fields: { petId: 'biscuit' }, headers: {} };

describe('phoneFileTransfer', () => {
  it('uploads the fields and the file as one multipart body', async () => {
    await phoneFileTransfer.upload(uploadRequest);

    expect(mockFile.upload.mock.lastCall).toMatchObject([
      'url',
      { uploadType: 1, fieldName: 'file', parameters: { petId: 'biscuit' } },
    ]);
  });

  it('reports upload progress as a fraction', async () => {
    const onProgress = jest.fn();
    await phoneFileTransfer.upload({ ...uploadRequest, onProgress });

    mockFile.upload.mock.lastCall[1].onProgress({ bytesSent: 25, totalBytes: 100 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('reports download progress as a fraction', async () => {
    const onProgress = jest.fn();
    await phoneFileTransfer.download({ url: 'url', fileName: 'export.zip', onProgress });

    File.downloadFileAsync.mock.lastCall[2].onProgress({ bytesWritten: 50, totalBytes: 100 });

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  it('reads only the requested range', async () => {
    const source = await phoneFileTransfer.openFile('clip.mov');

    await source.readBytes(4000, 16);

    expect(mockHandle.offset).toBe(4000);
    expect(mockHandle.readBytes).toHaveBeenCalledWith(16);
  });

  it('closes the handle after a failed read', async () => {
    mockHandle.readBytes.mockImplementationOnce(() => {
      throw new Error('read failed');
    });
    const source = await phoneFileTransfer.openFile('clip.mov');

    await expect(source.readBytes(0, 16)).rejects.toThrow('read failed');

    expect(mockHandle.close).toHaveBeenCalled();
  });

  it('decodes base64 into a file in the cache directory', async () => {
    await phoneFileTransfer.writeBase64('invite.png', 'AAAA');

    expect(File).toHaveBeenCalledWith('cache', 'invite.png');
    expect(mockFile.write).toHaveBeenCalledWith('AAAA', { encoding: 'base64' });
  });

  it('deletes a download from the cache directory', async () => {
    await phoneFileTransfer.deleteDownload('export.zip');

    expect(File).toHaveBeenCalledWith('cache', 'export.zip');
    expect(mockFile.delete).toHaveBeenCalled();
  });

  it('skips the deletion of a download that does not exist', async () => {
    File.mockReturnValueOnce({ ...mockFile, exists: false });

    await phoneFileTransfer.deleteDownload('export.zip');

    expect(mockFile.delete).not.toHaveBeenCalled();
  });
});
