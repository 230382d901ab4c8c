export type PushSender = object;
