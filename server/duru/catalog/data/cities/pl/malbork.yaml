id: malbork
name: Malbork
nameKo: 말보르크
localName: Malbork
country: PL
area: central
lat: 54.0361
lng: 19.0306
timezone: Europe/Warsaw
rank: 350
nights: {min: 0, usual: 1, max: 1}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, couple, family]
tastes: [history]
scene: castle
palette: sunset
description:
  en: The Teutonic Knights built the world's largest brick castle here. See it glow from across the river at sunset.
  ko: 튜턴 기사단이 세운 세계 최대의 벽돌 성이 있어요. 해 질 녘 강 건너에서 보면 붉게 타올라요.
activities:
  - {en: Malbork Castle, ko: 말보르크성}
  - {en: River view, ko: 강변 전망}
nearby:
  - {name: Gdańsk, nameKo: 그단스크, lat: 54.3487, lng: 18.6532, travelMinutes: 30}
passInfo:
  mainStation: Malbork
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: EIP, EIC and IC trains need a seat reservation; Polregio trains do not.
    ko: EIP, EIC, IC는 좌석 예약이 필요하고 폴레지오 지역 열차는 예약 없이 타요.
connections:
  - id: krakow-sopot-train
    mode: train
    operatorId: pkp-intercity
    service: EIP
    calls: {krakow: 0, warsaw: 143, malbork: 272, gdansk: 302, sopot: 318}
    fareEur: 55
    isPassCovered: true
    reservationEur: 10
    isApproximate: true
  - id: malbork-sopot-train
    mode: train
    operatorId: polregio
    calls: {malbork: 0, gdansk: 45, sopot: 62}
    fareEur: 5
    isPassCovered: true
    isApproximate: true
places:
  - id: malbork-castle
    name: Malbork Castle
    nameKo: 말보르크성
    kind: castle
    lat: 54.03972
    lng: 19.02778
    visitMinutes: 210
    description: {en: "Allow half a day with the audio guide", ko: "오디오 가이드로 반나절 걸려요"}
  - id: old-town-hall
    name: Old Town Hall
    nameKo: 구시청사
    kind: landmark
    lat: 54.03703
    lng: 19.02617
    visitMinutes: 10
    description: {en: "A Gothic survivor of 1945", ko: "전쟁을 견딘 고딕 청사"}
  - id: st-johns-church
    name: St John's Church
    nameKo: 성 요한 성당
    kind: church
    lat: 54.03857
    lng: 19.0267
    visitMinutes: 15
    description: {en: "Brick Gothic beside the castle walls", ko: "성벽 옆의 벽돌 성당"}
  - id: st-marys-gate
    name: St Mary's Gate
    nameKo: 마리아 문
    kind: landmark
    lat: 54.0357
    lng: 19.0251
    visitMinutes: 10
    description: {en: "A 14th-century gate of the town wall", ko: "14세기 도시 성문"}
