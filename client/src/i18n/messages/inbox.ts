import { defineMessages } from "../defineMessages";

export const inbox = defineMessages({
  en: {
    title: "Inbox",
    bellWithUnread: "Inbox, {{number}} unread",
    unreadCount: "{{number}} unread",
    unread: "Unread",
    markAllRead: "Mark all as read",
    kinds: {
      like: "{{name}} liked your trip",
      comment: "{{name}} commented on your trip",
      reply: "{{name}} replied to you",
      companionJoined: "{{name}} joined your trip",
      plannerMessage: "{{name}} sent a message",
    },
    deleted: "This was deleted.",
    offline: "New messages arrive when you reconnect.",
    emptyTitle: "Nothing new yet",
    emptyMessage: "Likes, comments, new companions and planner messages arrive here.",
    mail: "Email me what I miss",
    mailDetail: "Comments and planner messages that stay unread for 10 minutes",
  },
  ko: {
    title: "소식",
    bellWithUnread: "소식, 읽지 않음 {{number}}개",
    unreadCount: "읽지 않음 {{number}}개",
    unread: "읽지 않음",
    markAllRead: "모두 읽음으로 표시",
    kinds: {
      like: "{{name}}님이 내 여행을 좋아해요",
      comment: "{{name}}님이 댓글을 남겼어요",
      reply: "{{name}}님이 답글을 남겼어요",
      companionJoined: "{{name}}님이 여행에 함께해요",
      plannerMessage: "{{name}}님이 메시지를 보냈어요",
    },
    deleted: "삭제된 내용이에요.",
    offline: "다시 연결되면 새 소식을 받아요.",
    emptyTitle: "아직 새 소식이 없어요",
    emptyMessage: "좋아요와 댓글, 새 동행, 플래너 메시지가 여기에 모여요.",
    mail: "놓친 소식 메일로 받기",
    mailDetail: "10분 동안 읽지 않은 댓글과 플래너 메시지",
  },
});
