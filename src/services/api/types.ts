import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];
export type FieldErrorCode = Schemas['FieldErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Page<Item> = Omit<Schemas['PersonPage'], 'items'> & { items: Item[] };

export type User = Schemas['User'];
export type Person = Schemas['Person'];
export type Profile = Schemas['Profile'];
export type ProfileUpdate = Schemas['ProfileUpdate'];
export type Suggestion = Schemas['Suggestion'];
export type SignInResult = Schemas['SignInResult'];
export type HandleAvailability = Schemas['HandleAvailability'];
export type DeletionSummary = Schemas['DeletionSummary'];
export type AccountExport = Schemas['AccountExport'];

export type Member = Schemas['Member'];
export type Visibility = Schemas['Visibility'];
export type ListSummary = Schemas['ListSummary'];
export type ListDetail = Schemas['ListDetail'];
export type ListCopy = Schemas['ListCopy'];
export type ListUpdateResult = Schemas['ListUpdateResult'];
export type FeedCard = Schemas['FeedCard'];

export type Task = Schemas['Task'];
export type TaskChange = Schemas['TaskChanged'];
export type TaskUpdateResult = Schemas['TaskUpdateResult'];

export type Comment = Schemas['Comment'];
export type CommentPage = Schemas['CommentPage'];
export type ReactionValue = Schemas['ReactionUpdate']['value'];
export type ReactionResult = Schemas['ReactionResult'];
export type ReactionTotals = Schemas['ReactionChanged'];

export type Conversation = Schemas['Conversation'];
export type Message = Schemas['Message'];
export type MessageSend = Schemas['MessageSend'];
export type MessageAck = Schemas['MessageAck'] | Schemas['ErrorAck'];

export type Notification = Schemas['Notification'];
export type NotificationType = Schemas['NotificationType'];
export type NotificationPayload = Schemas['NotificationPayload'];
export type NotificationPage = Schemas['NotificationPage'];
export type NotificationPrefs = Schemas['NotificationPrefs'];

export type ReportCreate = Schemas['ReportCreate'];
export type ReportReason = Schemas['ReportReason'];
export type ReportTargetType = Schemas['ReportTargetType'];

export type RoomAck = Schemas['OkAck'] | Schemas['ErrorAck'];

export type ServerEvents = {
  'task:changed': Schemas['TaskChanged'];
  'list:changed': Schemas['ListChanged'];
  'member:changed': Schemas['MemberChanged'];
  'comment:changed': Schemas['CommentChanged'];
  'reaction:changed': Schemas['ReactionChanged'];
  'reaction:saved': Schemas['ReactionSaved'];
  'message:new': Schemas['MessageNew'];
  'message:read': Schemas['MessageRead'];
  'conversation:deleted': Schemas['ConversationDeleted'];
  'notification:new': Schemas['NotificationNew'];
  'notification:read': Schemas['NotificationRead'];
};
