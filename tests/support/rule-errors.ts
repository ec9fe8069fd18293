export function expectRuleError(promise: Promise<unknown>, messageKey: string) {
  return expect(promise).rejects.toMatchObject({ messageKey });
}
