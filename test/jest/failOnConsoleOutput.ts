// Fails a test that calls console.error or console.warn, unless the test mocks that method.
import { format } from 'node:util';

const messages: string[] = [];

// Throwing from the console method would not be enough, because the caller may catch the error.
beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      messages.push(`console.${method}: ${format(...args)}`);
    });
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n\n'));
  }
});
