id: trier
name: Trier
nameKo: 트리어
localName: Trier
country: DE
area: central
lat: 49.7567
lng: 6.6414
timezone: Europe/Berlin
rank: 250
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 9, 10]
suits: [solo, couple, family]
tastes: [history, food]
scene: ruins
palette: golden
description:
  en: Roman emperors ruled from this town on the Moselle. Their black gate, baths and throne hall still stand.
  ko: 로마 황제가 머물던 모젤강의 옛 도시예요. 검은 성문과 목욕장, 알현실이 그대로 남아 있어요.
activities:
  - {en: Porta Nigra, ko: 포르타 니그라}
  - {en: Imperial Baths, ko: 황제 목욕장}
  - {en: Karl Marx House, ko: 마르크스 생가}
nearby:
  - {name: Luxembourg, nameKo: 룩셈부르크, lat: 49.6117, lng: 6.13, travelMinutes: 50}
  - {name: Saarburg, nameKo: 자르부르크, lat: 49.6087, lng: 6.5503, travelMinutes: 25}
passInfo:
  mainStation: Trier Hbf
  passes: [eurailGlobal, germanRail]
  reservations:
    en: Regional trains serve the station and need no reservation.
    ko: 지역 열차가 다니는 역이라 예약 없이 타요.
connections:
  - id: trier-luxembourg-train
    mode: train
    operatorId: cfl
    service: RE
    calls: {trier: 0, luxembourg: 50}
    fareEur: 6
    isPassCovered: true
    isApproximate: true
places:
  - id: porta-nigra
    name: Porta Nigra
    nameKo: 포르타 니그라
    kind: ruins
    lat: 49.75972
    lng: 6.64389
    visitMinutes: 45
    description: {en: "A Roman gate built without mortar", ko: "모르타르 없이 쌓은 검은 성문"}
  - id: trier-cathedral
    name: Trier Cathedral
    nameKo: 트리어 대성당
    kind: church
    lat: 49.75611
    lng: 6.64306
    visitMinutes: 45
    description: {en: "Germany's oldest, with Roman walls", ko: "독일에서 가장 오래된 주교좌성당"}
  - id: imperial-baths
    name: Imperial Baths
    nameKo: 황제 목욕장
    kind: ruins
    lat: 49.7497
    lng: 6.64222
    visitMinutes: 60
    description: {en: "Explore the service tunnels", ko: "지하 통로를 걷는 로마 목욕장"}
  - id: basilica-of-constantine
    name: Basilica of Constantine
    nameKo: 콘스탄티누스 바실리카
    kind: landmark
    lat: 49.75333
    lng: 6.64333
    visitMinutes: 20
    description: {en: "An emperor's throne hall, 33 m high", ko: "기둥 없는 거대한 알현실"}
  - id: karl-marx-house
    name: Karl Marx House
    nameKo: 카를 마르크스 생가
    kind: museum
    lat: 49.75389
    lng: 6.63556
    visitMinutes: 60
    description: {en: "His birthplace and his ideas' afterlife", ko: "마르크스의 삶과 사상을 다뤄요"}
  - id: kartoffel-kiste
    name: Kartoffel Kiste
    nameKo: 카르토펠 키스테
    kind: restaurant
    lat: 49.7535
    lng: 6.6389
    visitMinutes: 75
    description: {en: "Potatoes in every form", ko: "온갖 감자 요리를 내는 집"}
  - id: simeonstrasse
    name: Simeonstraße
    nameKo: 지메온 거리
    kind: shoppingStreet
    lat: 49.75856
    lng: 6.64295
    visitMinutes: 40
    closedOn: [sun]
    description: {en: "Shops from the gate to the market square", ko: "성문에서 광장까지의 상점가"}
