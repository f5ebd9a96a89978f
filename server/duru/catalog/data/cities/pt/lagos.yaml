id: lagos
name: Lagos
nameKo: 라고스
localName: Lagos
aliases: [라구스, Algarve, 알가르브]
country: PT
area: southern
lat: 37.102
lng: -8.673
timezone: Europe/Lisbon
rank: 150
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, friends]
tastes: [beach, nature, nightlife]
scene: cliffs
palette: golden
description:
  en: Ochre stacks and grottoes break up the Algarve shore. Kayak among them or follow the clifftop boardwalk.
  ko: 황금빛 절벽 사이사이에 작은 해변이 숨어 있어요. 카약을 타고 바다 동굴을 누벼요.
activities:
  - {en: Ponta da Piedade, ko: 폰타 다 피에다드}
  - {en: Sea kayaking, ko: 바다 카약}
  - {en: Camilo beach, ko: 카밀루 해변}
nearby:
  - {name: Sagres, nameKo: 사그레스, lat: 37.008, lng: -8.943, travelMinutes: 55}
passInfo:
  mainStation: Lagos
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The regional trains that serve the town need no reservation.
    ko: 이곳을 오가는 지역 열차는 예약 없이 타요.
connections:
  - id: lisbon-lagos-train
    mode: train
    operatorId: cp
    service: Intercidades
    calls: {lisbon: 0, lagos: 235}
    fareEur: 25
    isPassCovered: true
    reservationEur: 5
    changeAt: [Tunes]
    isApproximate: true
  - id: lisbon-lagos-bus
    mode: bus
    operatorId: rede-expressos
    calls: {lisbon: 0, lagos: 225}
    fareEur: 20
    isApproximate: true
  - id: seville-lagos-bus
    mode: bus
    operatorId: alsa
    calls: {seville: 0, tavira: 135, faro: 175, albufeira: 225, lagos: 300}
    fareEur: 25
    isApproximate: true
