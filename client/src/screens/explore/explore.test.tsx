import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { renderScreen } from "../../../test/render";
import { signInTestUser } from "../../../test/session";
import { InboxScreen } from "../inbox/InboxScreen";
import { ExploreScreen } from "./ExploreScreen";
import { PublicTripScreen } from "./PublicTripScreen";

const trip = {
  id: "trip",
  title: "Canals to the caldera",
  authorName: "Seoyeon",
  companions: "couple",
  month: "2027-05",
  days: 5,
  stops: [{ cityId: "paris", nights: 3 }],
  totalNights: 3,
  legs: [],
  itinerary: [],
  publishedAt: "2026-01-01T00:00:00Z",
  quote: null,
  likeCount: 3,
  commentCount: 0,
  latestComment: null,
  isLiked: false,
  isOwn: false,
};
const commentNotFound = { status: 404, body: { code: "comment_not_found", message: "Gone." } };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

beforeEach(() => signInTestUser());

describe("the feed", () => {
  it("shows a hint when no trip is public", async () => {
    fakeApi.answer("GET /explore", { trips: [], nextCursor: null });
    renderScreen(ExploreScreen);

    expect(await screen.findByText("No shared trips yet")).toBeOnTheScreen();
  });

  it("takes a like back when the server refuses it", async () => {
    fakeApi.answer("GET /explore", { trips: [trip], nextCursor: null });
    let answerLike = (_response) => undefined;
    const answer = new Promise((resolve) => {
      answerLike = resolve;
    });
    fakeApi.handle("PUT /trips/trip/like", () => answer);
    renderScreen(ExploreScreen);
    fireEvent.press(await screen.findByRole("checkbox", { name: "Like, 3 likes" }));
    await screen.findByRole("checkbox", { name: "Like, 4 likes" });

    answerLike(refusals.serverError);

    expect(await screen.findByRole("checkbox", { name: "Like, 3 likes" })).not.toBeChecked();
  });
});

describe("a comment that fails to send", () => {
  const route = "POST /trips/trip/comments";

  beforeEach(async () => {
    fakeApi.answer("GET /explore/trip", trip);
    fakeApi.answer("GET /trips/trip/comments", { threads: [], nextCursor: null });
    fakeApi.refuse(route, refusals.timeout);
    renderScreen(PublicTripScreen, { params: { tripId: "trip" } });
    await pressButton("Ask or comment");
    fireEvent.changeText(screen.getByLabelText("Your comment"), "Enough nights?");
    await pressButton("Send");
    await screen.findByText("This is taking too long. Please try again.");
  });

  it("keeps its text", () => {
    expect(screen.getByLabelText("Your comment")).toHaveDisplayValue("Enough nights?");
  });

  it("is retried with the same id", async () => {
    await pressButton("Send");

    await waitFor(() => expect(fakeApi.listRequests(route)).toHaveLength(2));
    const [first, second] = fakeApi.listRequests(route);
    expect(second.body.id).toBe(first.body.id);
  });
});

describe("a tapped reply notification", () => {
  const notification = {
    id: "notification",
    kind: "reply",
    actorName: "Seoyeon",
    tripId: "trip",
    tripTitle: trip.title,
    subjectId: "reply",
    excerpt: "Yes",
    createdAt: trip.publishedAt,
    isRead: true,
  };

  async function tapNotification() {
    const inbox = { notifications: [notification], unreadCount: 0, nextCursor: null };
    fakeApi.answer("GET /notifications", inbox);
    const result = renderScreen(InboxScreen);
    await pressButton(/^Seoyeon replied to you/);
    return result;
  }

  it("opens another traveller's trip at the reply", async () => {
    fakeApi.answer("GET /trips/trip/comments/reply", { id: "root", comment: null, replies: [] });

    const { onNavigate } = await tapNotification();

    const params = { tripId: "trip", commentId: "reply" };
    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith(
        expect.objectContaining({ name: "PublicTrip", params }),
      ),
    );
  });

  it("says that a deleted reply is no longer available", async () => {
    fakeApi.refuse("GET /trips/trip/comments/reply", commentNotFound);

    await tapNotification();

    expect(await screen.findByText("This comment is no longer available.")).toBeOnTheScreen();
  });
});
