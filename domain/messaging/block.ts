/** `users/{userId}/blocks/{blockedId}`. A block stops messages in both directions. */
export interface Block {
  blockedId: string;
  name: string;
}
