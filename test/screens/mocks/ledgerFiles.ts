jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
