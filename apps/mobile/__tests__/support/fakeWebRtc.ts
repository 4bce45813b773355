export function createFakeStream({ hasAudio = true, hasVideo = true } = {}) {
  const createTracks = isPresent =>
    isPresent ? [{ enabled: true, applyConstraints: jest.fn(async () => undefined) }] : [];
  const audioTracks = createTracks(hasAudio);
  const videoTracks = createTracks(hasVideo);
  return {
    getAudioTracks: () => audioTracks,
    getVideoTracks: () => videoTracks,
    getTracks: () => [...audioTracks, ...videoTracks]
  };
}

function createFakeConnection() {
  let hasRemoteDescription = false;
  return {
    connectionState: "new",
    addTrack: jest.fn(),
    close: jest.fn(),
    createOffer: async () => ({ type: "offer", sdp: "offer-sdp" }),
    createAnswer: async () => ({ type: "answer", sdp: "answer-sdp" }),
    setLocalDescription: async () => undefined,
    setRemoteDescription: async () => void (hasRemoteDescription = true),
    addIceCandidate: jest.fn(async () => {
      if (!hasRemoteDescription) throw new Error("The remote description was null");
    }),
    setConnectionState(state) {
      this.connectionState = state;
      this.onconnectionstatechange();
    }
  };
}

export function createFakeWebRtc() {
  const connections = [];
  return {
    connections,
    getUserMedia: jest.fn(async ({ video }) => createFakeStream({ hasVideo: Boolean(video) })),
    releaseStream: jest.fn(),
    createPeerConnection() {
      connections.push(createFakeConnection());
      return connections.at(-1);
    },
    StreamView: () => null
  };
}

export function createFakeCallAudio() {
  const activeSounds = new Set();
  const startSound = name => () => {
    activeSounds.add(name);
    return () => void activeSounds.delete(name);
  };
  return {
    activeSounds,
    startRingtone: startSound("ringtone"),
    startRingback: startSound("ringback"),
    startSession: startSound("session"),
    setSpeakerOn: jest.fn()
  };
}
