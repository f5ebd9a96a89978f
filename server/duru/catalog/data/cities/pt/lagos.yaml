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
places:
  - id: ponta-da-piedade
    name: Ponta da Piedade
    nameKo: 폰타 다 피에다드
    kind: nature
    lat: 37.07944
    lng: -8.66806
    visitMinutes: 120
    description: {en: "Golden arches by boardwalk or boat", ko: "데크 길과 보트로 보는 황금 절벽"}
  - id: praia-do-camilo
    name: Praia do Camilo
    nameKo: 카밀루 해변
    kind: beach
    lat: 37.08778
    lng: -8.66866
    visitMinutes: 90
    description: {en: "Two coves down a long wooden stair", ko: "나무 계단 아래 두 개의 만"}
  - id: praia-dona-ana
    name: Praia Dona Ana
    nameKo: 도나 아나 해변
    kind: beach
    lat: 37.09209
    lng: -8.6689
    visitMinutes: 120
    description: {en: "Sheltered sand among rock stacks", ko: "바위 기둥에 둘러싸인 해변"}
  - id: santo-antonio
    name: Santo António
    nameKo: 산투 안토니우 성당
    kind: church
    lat: 37.09961
    lng: -8.67139
    visitMinutes: 30
    closedOn: [mon]
    description: {en: "Gilded carving covers the nave", ko: "금빛 목조 장식으로 덮인 성당"}
  - id: cape-st-vincent
    name: Cape St Vincent
    nameKo: 상 비센트곶
    kind: viewpoint
    lat: 37.02306
    lng: -8.99611
    visitMinutes: 180
    isExcursion: true
    description: {en: "Sunset at Europe's south-west corner", ko: "유럽 남서쪽 끝의 노을"}
