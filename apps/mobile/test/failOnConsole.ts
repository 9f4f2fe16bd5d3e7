// Fails any test that calls `console.error` or `console.warn`. A test that expects such a call
// replaces the implementation: `jest.spyOn(console, "error").mockImplementation(() => {})`.
import { format } from "node:util";

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ["error", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      messages.push(`Unexpected console.${method}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.join("\n\n"));
});
