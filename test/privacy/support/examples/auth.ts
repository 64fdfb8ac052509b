export function createAuthExamples({ email }) {
  return {
    'auth.checkInvite': { inviteCode: 'ABCD2345' },
    'auth.getPublicConfig': {},
    'auth.requestCode': { email },
    'auth.verifyCode': { email, code: '12345678', inviteCode: 'ABCD2345' },
    'auth.revokeSession': { sessionId: crypto.randomUUID() },
    'auth.endOtherSessions': {},
    'auth.endSession': {},
  };
}
