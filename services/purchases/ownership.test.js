import { openOwnership } from './ownership';

test('news of a refund that was overtaken by a new purchase does not lock', async () => {
  let answer;
  const checkOwnership = () => new Promise((resolve) => (answer = resolve));
  const onChange = jest.fn();
  const ownership = openOwnership({ name: 'app-store', checkOwnership }, onChange);

  const check = ownership.check();
  ownership.grant();
  answer('refunded');
  await check;
  expect(onChange.mock.calls).toEqual([[true]]);
});
