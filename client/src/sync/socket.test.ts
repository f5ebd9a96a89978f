jest.mock("socket.io-client", () => ({ io: jest.fn() }));
// The setup file has already loaded the module with the real client.
jest.resetModules();
const { io } = require("socket.io-client");
const { connectSocket, disconnectSocket } = require("./socket");

function openSocket({ connected }) {
  const socket = { connected, on: jest.fn(), onAny: jest.fn(), connect: jest.fn() };
  io.mockReturnValue(Object.assign(socket, { disconnect: () => socket }));
  connectSocket("https://api.example.com", "token");
  return socket;
}

beforeEach(() => jest.useFakeTimers());
afterEach(disconnectSocket);

it("connects again when the server has not accepted the socket", () => {
  const socket = openSocket({ connected: false });

  jest.runOnlyPendingTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it("leaves a connected socket open", () => {
  const socket = openSocket({ connected: true });

  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
