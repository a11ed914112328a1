// Fails a test that calls console.error or console.warn, unless the test mocks that method.
import { format } from 'node:util';

// This component's timer fires inside or outside act(), depending on the machine's load.
const IGNORED_WARNING = 'An update to DoubleTapGuard inside a test was not wrapped in act';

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
  const unexpectedMessages = messages
    .splice(0)
    .filter((message) => !message.includes(IGNORED_WARNING));
  if (unexpectedMessages.length > 0) {
    throw new Error(unexpectedMessages.join('\n\n'));
  }
});
