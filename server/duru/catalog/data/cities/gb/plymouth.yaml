id: plymouth
name: Plymouth
nameKo: 플리머스
localName: Plymouth
country: GB
area: western
lat: 50.369
lng: -4.14
timezone: Europe/London
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9]
suits: [solo, family]
tastes: [history, nature]
scene: harbour
palette: sunrise
description:
  en: The Mayflower sailed from these cobbled quays. A striped lighthouse watches the Sound.
  ko: 메이플라워호가 떠난 항구예요. 줄무늬 등대가 선 언덕에서 바다를 내려다봐요.
activities:
  - {en: The Hoe, ko: 호 언덕}
  - {en: Barbican, ko: 바비칸 항구}
  - {en: Gin distillery, ko: 진 증류소}
nearby:
  - {name: Princetown, nameKo: 다트무어 프린스타운, lat: 50.544, lng: -3.989, travelMinutes: 35}
  - {name: Eden Project, nameKo: 에덴 프로젝트, lat: 50.3619, lng: -4.7447, travelMinutes: 60}
connections:
  - id: london-plymouth-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {london: 0, plymouth: 190}
    fareEur: 75
    isPassCovered: true
    isApproximate: true
  - id: plymouth-st-ives-gwr
    mode: train
    operatorId: national-rail
    service: GWR
    calls: {plymouth: 0, st-ives: 130}
    fareEur: 18
    isPassCovered: true
    changeAt: [St Erth]
    isApproximate: true
