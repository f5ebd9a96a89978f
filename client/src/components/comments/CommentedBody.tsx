import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, type Ref, useContext, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type ScrollViewProps, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import type { Comment } from "../../api/explore";
import { useComments } from "../../hooks/useComments";
import { runSignedIn } from "../../hooks/useSignInGate";
import { Column, HEADER_HEIGHT, SCREEN_MARGIN } from "../../ui";
import { ChatBody } from "../chat/ChatBody";
import { CommentComposer } from "./CommentComposer";
import { CommentSection } from "./CommentSection";

export type CommentTarget = {
  /** Scrolls to this comment and starts a reply to it. */
  commentId?: string;
  /** Scrolls to the comment section. */
  showsComments?: boolean;
};

export type CommentedBodyHandle = { scrollToComments: () => void };

type Props = CommentTarget &
  Pick<ScrollViewProps, "refreshControl" | "onScroll"> & {
    ref?: Ref<CommentedBodyHandle>;
    tripId: string;
    isPublic: boolean;
    isTripOwner: boolean;
    children: ReactNode;
    /** Gives way to the composer. */
    footer?: ReactNode;
  };

/** A trip screen's scrolling content, followed by the trip's comments while it is public. */
export function CommentedBody({ tripId, isPublic, commentId, ...props }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const comments = useComments(tripId, isPublic, commentId);
  // "target" replies to `commentId` once it has loaded; null starts a new thread.
  const [draft, setDraft] = useState<Comment | null | "target" | "closed">("target");
  const parent = draft === "target" ? (comments.targetComment ?? "closed") : draft;

  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const section = useRef<View>(null);
  const targetRow = useRef<View>(null);
  const isFollowingTarget = useRef(commentId !== undefined || props.showsComments === true);

  function scrollToView(view: View | null, animated: boolean): void {
    if (!content.current) return;
    view?.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(0, y - insets.top - HEADER_HEIGHT), animated }),
    );
  }

  /** Runs on every layout until the user takes over, because the content above loads in steps. */
  function scrollToTarget(): void {
    if (isFollowingTarget.current) scrollToView(targetRow.current ?? section.current, false);
  }

  useImperativeHandle(props.ref, () => ({
    scrollToComments: () => scrollToView(section.current, true),
  }));

  function stopFollowingTarget(): void {
    isFollowingTarget.current = false;
  }

  function showPostedComment(): void {
    // A reply appears beside its parent; a new thread, at the top of the section.
    if (parent === null) isFollowingTarget.current = true;
    setDraft("closed");
  }

  return (
    <SafeAreaInsetsContext value={isAboveTabBar ? { ...insets, bottom: 0 } : insets}>
      <ChatBody>
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          refreshControl={props.refreshControl}
          onContentSizeChange={scrollToTarget}
          onLayout={scrollToTarget}
          onScroll={props.onScroll}
          scrollEventThrottle={32}
          onTouchStart={stopFollowingTarget}
        >
          <View ref={content} collapsable={false}>
            {props.children}
            {isPublic && (
              <View ref={section} collapsable={false}>
                <Column gap={12} paddingX={16} style={{ paddingBottom: SCREEN_MARGIN }}>
                  <CommentSection
                    comments={comments}
                    isTripOwner={props.isTripOwner}
                    targetRef={targetRow}
                    onCompose={(comment) =>
                      runSignedIn(() => setDraft(comment), { message: t("comments.signIn") })
                    }
                  />
                </Column>
              </View>
            )}
          </View>
        </ScrollView>
        {parent === "closed" ? (
          props.footer
        ) : (
          <CommentComposer
            tripId={tripId}
            parent={parent}
            onPosted={showPostedComment}
            onClose={() => setDraft("closed")}
          />
        )}
      </ChatBody>
    </SafeAreaInsetsContext>
  );
}
