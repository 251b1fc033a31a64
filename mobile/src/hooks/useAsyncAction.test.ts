import { act, renderHook } from '@testing-library/react-native';
import { useAccountStore } from '../store/account/accountStore';
import { useAsyncAction } from './useAsyncAction';

jest.mock('../services/cloud/account.service', () => ({}));

test.each([
  ['the same account', 1, { id: 'user-1' }],
  ['no account', 1, null],
  ['another account', 0, { id: 'user-2' }],
])('a failure with %s signed in is reported %i times', async (_, expectedCount, nextUser) => {
  useAccountStore.setState({ user: { id: 'user-1' } });
  const onError = jest.fn();
  async function failAfterAccountChange() {
    useAccountStore.setState({ user: nextUser });
    throw new Error('print failed');
  }
  const [runAction] = renderHook(() => useAsyncAction(failAfterAccountChange, onError)).result
    .current;

  await act(() => runAction());

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
