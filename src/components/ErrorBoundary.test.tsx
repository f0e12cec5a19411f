import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

describe('ErrorBoundary', () => {
  it('renders its children again after Try again', () => {
    console.error.mockImplementation(() => {});
    const Child = jest.fn(() => {
      throw new Error('Render failure');
    });
    render(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );

    console.error.mockClear();
    Child.mockReturnValue(<Text>Recovered</Text>);
    fireEvent.press(screen.getByLabelText('Try again'));
    expect(screen.getByText('Recovered')).toBeVisible();
  });
});
