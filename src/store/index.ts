// The store's public interface. Screens and components import from here only.

export type { Notice } from './actions';
export { createStore, type StartableStore } from './createStore';
export { previewDeadlineShift, type DeadlineShift, type DueDateMove } from './deadlineShift';
export type { List, LoadStatus } from './models';
export type { ListFields } from './mutations/createList';
export type { NewTask, TaskFields } from './mutations/createTasks';
export type { Mutation, MutationType } from './mutations/registry';
export { UNDO_WINDOW_MS } from './processes/queue';
export type { AppDispatch, AppStore, RootState } from './types';

export { useChats, useChatThread, type ChatThread } from './hooks/chat';
export { useComments, type CommentView } from './hooks/comments';
export {
  useDiscoverFeed,
  useNotificationFeed,
  usePublicListSearch,
  useUserLists,
} from './hooks/feeds';
export {
  useCopyList,
  useLibrary,
  useListEngagement,
  useListRoom,
  useOpenList,
} from './hooks/lists';
export { useQueryStatus, type PagedResult } from './hooks/paging';
export {
  useBlockedUsers,
  useFollows,
  useHandleAvailability,
  usePeopleSearch,
  useProfile,
  useRelationship,
} from './hooks/people';
export {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useNoticeListener,
  usePushListener,
} from './hooks/redux';

export {
  useCreateReportMutation,
  useGetDeletionSummaryQuery,
  useSetBlockedMutation,
  useUpdateProfileMutation,
} from './queries/account';
export {
  useGetNotificationPrefsQuery,
  useMarkNotificationsReadMutation,
  useUpdateNotificationPrefsMutation,
} from './queries/notifications';
export { useGetSuggestionsQuery, type FollowRelation } from './queries/people';

export {
  selectAgenda,
  selectAgendaSummary,
  type AgendaItem,
  type AgendaScope,
  type AgendaSection,
  type AgendaSummary,
} from './selectors/agenda';
export {
  selectDraft,
  selectUnreadChatCount,
  type ChatMessage,
  type ChatSummary,
} from './selectors/chat';
export { selectList, selectTabLists, selectTask, type ListsTab } from './selectors/lists';
export {
  selectIsQueueStalled,
  selectPendingChangeCount,
  selectPendingChanges,
  type PendingChange,
} from './selectors/queue';
export { selectSearchResults, type SearchResults, type TaskMatch } from './selectors/search';
export {
  selectCurrentUser,
  selectCurrentUserId,
  selectIsForeground,
  selectIsOnline,
  selectNotificationPermission,
  selectSessionStatus,
  selectToday,
  selectUnreadNotificationCount,
  type SessionStatus,
} from './selectors/session';
export { selectCanUndoShift, selectMovedDays } from './selectors/shifts';

export { dismissRefusedMessage, setDraft } from './slices/chat';
export { markMovedTasks } from './slices/shifts';
export { markThreadRead, sendMessage } from './thunks/chat';
export {
  addMember,
  createList,
  deleteList,
  leaveList,
  removeMember,
  setFavorite,
  undoDeadlineShift,
  updateList,
} from './thunks/lists';
export { requestNotificationPermission } from './thunks/notifications';
export { discardPendingChange, retryPendingChanges } from './thunks/queue';
export { deleteAccount, exportData, signIn, signOut } from './thunks/session';
export {
  createComment,
  deleteComment,
  removeFollower,
  setFollowing,
  toggleCommentReaction,
  toggleListReaction,
} from './thunks/social';
export {
  createTasks,
  deleteDoneTasks,
  deleteTask,
  moveTask,
  uncheckAllTasks,
  undoTaskDeletion,
  updateTask,
} from './thunks/tasks';
