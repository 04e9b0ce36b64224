import { phoneMediaConverter } from './phoneMediaConverter';

const mockImage = { saveAsync: jest.fn(async () => ({ uri: 'output.jpg' })), release: jest.fn() };
const mockManipulate = jest.fn((_source: unknown) => ({
  renderAsync: async () => mockImage,
  release: jest.fn(),
}));
const mockPlayer = {
  addListener: jest.fn((_name: string, listener: (event: object) => void) =>
    listener({ status: 'readyToPlay' }),
  ),
  generateThumbnailsAsync: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (source: unknown) => mockManipulate(source) },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));

describe('phoneMediaConverter', () => {
  it('saves a HEIC as a JPEG of quality 0.92', async () => {
    await phoneMediaConverter.convertToJpeg('photo.heic');

    expect(mockManipulate).toHaveBeenCalledWith('photo.heic');
    expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.92 });
  });

  it('saves the first frame of a video as its poster', async () => {
    const frame = { release: jest.fn() };
    mockPlayer.generateThumbnailsAsync.mockResolvedValue([frame]);

    const posterUri = await phoneMediaConverter.createPosterFrame('clip.mov');

    expect(mockManipulate).toHaveBeenCalledWith(frame);
    expect(posterUri).toBe('output.jpg');
  });

  it('releases the player when the video has no frame', async () => {
    mockPlayer.generateThumbnailsAsync.mockResolvedValue([]);

    await expect(phoneMediaConverter.createPosterFrame('clip.mov')).rejects.toThrow('no frame');

    expect(mockPlayer.release).toHaveBeenCalled();
  });

  it('rejects when the video cannot be loaded', async () => {
    mockPlayer.addListener.mockImplementationOnce((_name, listener) =>
      listener({ status: 'error', error: { message: 'unsupported codec' } }),
    );

    await expect(phoneMediaConverter.createPosterFrame('clip.mov')).rejects.toThrow(
      'unsupported codec',
    );
  });
});
