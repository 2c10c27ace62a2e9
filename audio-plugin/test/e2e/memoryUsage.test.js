import { measureInstanceMegabytes } from './memoryUsage';

test('one instance, with its code and samples, takes less than 32 MB', async () => {
  expect(await measureInstanceMegabytes()).toBeLessThan(32);
});
