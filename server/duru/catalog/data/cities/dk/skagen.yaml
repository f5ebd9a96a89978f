id: skagen
name: Skagen
nameKo: 스카겐
localName: Skagen
aliases: [스케인]
country: DK
area: northern
lat: 57.723
lng: 10.587
timezone: Europe/Copenhagen
rank: 350
nights: {min: 1, usual: 2, max: 3}
bestMonths: [6, 7, 8]
suits: [couple, family]
tastes: [art, beach, nature]
scene: beach
palette: sunrise
description:
  en: Two seas collide at Denmark's sandy tip. Painters came for the light and stayed in the yellow houses.
  ko: 덴마크 북쪽 끝 모래톱에서 두 바다가 만나요. 화가들이 사랑한 노란 집 마을이에요.
activities:
  - {en: Grenen, ko: 그레넨곶}
  - {en: Skagen painters, ko: 스카겐 미술관}
nearby:
  - {name: Råbjerg Mile, nameKo: 로비에르 사구, lat: 57.649, lng: 10.407, travelMinutes: 25}
connections:
  - id: skagen-gothenburg-ferry
    mode: ferry
    operatorId: stena-line
    calls: {skagen: 0, gothenburg: 285}
    fareEur: 35
    changeAt: [Frederikshavn]
    isApproximate: true
