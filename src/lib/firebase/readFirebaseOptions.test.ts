import { readFirebaseOptions } from './readFirebaseOptions';

describe('readFirebaseOptions', () => {
  it('names every missing variable', () => {
    jest.replaceProperty(process, 'env', { EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project' });
    expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID');
  });
});
