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
