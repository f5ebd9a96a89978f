id: pecs
name: Pécs
nameKo: 페치
localName: Pécs
country: HU
area: central
lat: 46.0763
lng: 18.2281
timezone: Europe/Budapest
rank: 350
nights: {min: 0, usual: 1, max: 2}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple]
tastes: [history, art]
scene: old-town
palette: noon
description:
  en: A mosque turned church stands on the main square, above Roman tombs. Zsolnay tiles glint on the roofs.
  ko: 광장의 모스크는 성당이 되었고 땅속엔 로마 무덤이 있어요. 지붕마다 졸너이 타일이 반짝여요.
activities:
  - {en: Mosque church, ko: 모스크 성당}
  - {en: Zsolnay Quarter, ko: 졸너이 지구}
  - {en: Roman tombs, ko: 초기 기독교 묘지}
nearby:
  - {name: Villány, nameKo: 빌라니, lat: 45.8689, lng: 18.4539, travelMinutes: 40}
connections:
  - id: budapest-pecs-train
    mode: train
    operatorId: mav
    service: IC
    calls: {budapest: 0, pecs: 165}
    fareEur: 13
    isPassCovered: true
    reservationEur: 2
    isApproximate: true
