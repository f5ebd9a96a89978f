id: savonlinna
name: Savonlinna
nameKo: 사본린나
localName: Savonlinna
country: FI
area: northern
lat: 61.868
lng: 28.886
timezone: Europe/Helsinki
rank: 500
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8]
suits: [solo, couple]
tastes: [nature, history, art]
scene: castle
palette: golden
description:
  en: A castle rises straight out of Lake Saimaa. Each July its courtyard becomes an opera house.
  ko: 사이마 호수 위에 중세 성이 떠 있어요. 7월이면 성 안뜰이 오페라 극장이 돼요.
activities:
  - {en: Olavinlinna, ko: 올라빈린나성}
  - {en: Lake steamer, ko: 호수 증기선}
nearby:
  - {name: Punkaharju, nameKo: 풍카하리우, lat: 61.7588, lng: 29.3884, travelMinutes: 30}
connections:
  - id: helsinki-savonlinna-intercity
    mode: train
    operatorId: vr
    service: InterCity
    calls: {helsinki: 0, savonlinna: 255}
    fareEur: 42
    isPassCovered: true
    changeAt: [Parikkala]
    isApproximate: true
