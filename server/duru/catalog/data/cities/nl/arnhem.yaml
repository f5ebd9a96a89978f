id: arnhem
name: Arnhem
nameKo: 아른험
localName: Arnhem
aliases: [아른헴, 크뢸러뮐러]
country: NL
area: western
lat: 51.982
lng: 5.909
timezone: Europe/Amsterdam
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [art, nature, history]
scene: forest
palette: autumn
description:
  en: Beyond the wartime bridge lie heath and forest. Free white bicycles take you to a trove of Van Goghs.
  ko: 숲과 황야의 국립공원으로 가는 관문이에요. 흰 자전거를 타고 고흐의 그림을 보러 가요.
activities:
  - {en: Kröller-Müller, ko: 크뢸러뮐러 미술관}
  - {en: Veluwe cycling, ko: 국립공원 자전거}
  - {en: Open Air Museum, ko: 야외 박물관}
nearby:
  - {name: Otterlo, nameKo: 오테를로, lat: 52.1, lng: 5.772, travelMinutes: 35}
connections:
  - id: amsterdam-arnhem-intercity
    mode: train
    operatorId: ns
    service: Intercity
    calls: {amsterdam: 0, utrecht: 27, arnhem: 63}
    fareEur: 21
    isPassCovered: true
    isApproximate: true
  - id: utrecht-frankfurt-ice
    mode: train
    operatorId: db
    service: ICE
    calls: {utrecht: 0, arnhem: 32, cologne: 132, frankfurt: 205}
    fareEur: 60
    isPassCovered: true
    isApproximate: true
