id: chartres
name: Chartres
nameKo: 샤르트르
localName: Chartres
country: FR
area: western
lat: 48.4469
lng: 1.489
timezone: Europe/Paris
rank: 250
nights: {min: 0, usual: 1, max: 1}
bestMonths: [4, 5, 6, 7, 8, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: cathedral
palette: dusk
description:
  en: Two unequal spires rise from the wheat plain. Inside, 800-year-old blue glass still burns.
  ko: 밀밭 너머로 서로 다른 두 첨탑이 솟아 있어요. 푸른 스테인드글라스가 압권이에요.
activities:
  - {en: Stained glass, ko: 스테인드글라스}
  - {en: Light show, ko: 빛의 축제}
  - {en: Riverside walk, ko: 강변 산책}
nearby:
  - {name: Maintenon, nameKo: 맹트농, lat: 48.587, lng: 1.578, travelMinutes: 15}
passInfo:
  mainStation: Chartres
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: The TER trains that call here need no reservation.
    ko: 이 역에 서는 TER 열차는 예약 없이 타요.
connections:
  - id: paris-chartres-ter
    mode: train
    operatorId: sncf
    service: TER
    calls: {paris: 0, versailles: 14, chartres: 68}
    fareEur: 19
    isPassCovered: true
    isApproximate: true
places:
  - id: chartres-cathedral
    name: Chartres Cathedral
    nameKo: 샤르트르 대성당
    localName: Cathédrale Notre-Dame
    kind: church
    lat: 48.44778
    lng: 1.48778
    visitMinutes: 90
    description: {en: "Medieval blue glass and a floor labyrinth", ko: "푸른 유리창과 바닥의 미로"}
  - id: maison-picassiette
    name: Maison Picassiette
    nameKo: 피카시에트의 집
    kind: museum
    lat: 48.44211
    lng: 1.50684
    visitMinutes: 40
    closedOn: [mon]
    description: {en: "A cottage covered in broken crockery", ko: "깨진 접시로 뒤덮은 집"}
  - id: saint-pierre-church
    name: Saint-Pierre Church
    nameKo: 생피에르 성당
    localName: Église Saint-Pierre
    kind: church
    lat: 48.4435
    lng: 1.49273
    visitMinutes: 20
    description: {en: "More old glass, with nobody there", ko: "한적하게 보는 옛 스테인드글라스"}
  - id: porte-guillaume
    name: Porte Guillaume
    nameKo: 기욤 문
    kind: ruins
    lat: 48.44693
    lng: 1.49352
    visitMinutes: 20
    description: {en: "A ruined gate on the walk along the Eure", ko: "강변 산책길의 옛 성문 터"}
  - id: bistrot-racines
    name: Bistrot Racines
    kind: restaurant
    lat: 48.447
    lng: 1.48807
    visitMinutes: 75
    description: {en: "Traditional bistro dishes by the cathedral", ko: "대성당 곁의 전통 비스트로"}
  - id: place-billard-market
    name: Place Billard Market
    nameKo: 비야르 광장 시장
    kind: market
    lat: 48.4456
    lng: 1.4898
    visitMinutes: 30
    description: {en: "An iron canopy, busy on Saturday morning", ko: "토요일 아침의 철골 지붕 시장"}
