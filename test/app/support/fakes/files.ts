export function createFileFakes() {
  return { files: { pickFile: jest.fn(), shareJsonFile: jest.fn(), shareText: jest.fn() } };
}
