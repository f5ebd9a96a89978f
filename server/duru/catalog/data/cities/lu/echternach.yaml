id: echternach
name: Echternach
nameKo: 에히터나흐
localName: Echternach
aliases: [에히테르나흐]
country: LU
area: western
lat: 49.8117
lng: 6.4217
timezone: Europe/Luxembourg
rank: 500
nights: {min: 0, usual: 1, max: 2}
bestMonths: [5, 6, 7, 8, 9, 10]
suits: [solo, couple, family]
tastes: [nature, history]
scene: forest
palette: spring
description:
  en: The country's oldest town grew around an abbey. Trails lead straight into mossy sandstone gorges.
  ko: 수도원을 중심으로 자란 룩셈부르크에서 가장 오래된 마을이에요. 이끼 낀 협곡 길이 시작돼요.
activities:
  - {en: Mullerthal Trail, ko: 뮐러탈 트레일}
  - {en: Abbey, ko: 수도원}
nearby:
  - {name: Berdorf, nameKo: 베르도르프, lat: 49.821, lng: 6.35, travelMinutes: 12}
connections:
  - id: luxembourg-echternach-bus
    mode: bus
    operatorId: rgtr
    calls: {luxembourg: 0, echternach: 50}
    fareEur: 0
    isApproximate: true
places:
  - id: abbey-of-echternach
    name: Abbey of Echternach
    nameKo: 에히터나흐 수도원
    kind: church
    lat: 49.81389
    lng: 6.4225
    visitMinutes: 45
    description: {en: "St Willibrord's tomb and painted gospels", ko: "성 빌리브로르트의 묘와 필사본"}
  - id: hohllay
    name: Hohllay
    nameKo: 홀라이 동굴
    kind: nature
    lat: 49.81547
    lng: 6.35903
    visitMinutes: 90
    description: {en: "A cave where millstones were cut", ko: "맷돌을 캐던 숲속 동굴"}
  - id: beaufort-castle
    name: Beaufort Castle
    nameKo: 보포르성
    kind: castle
    lat: 49.8336
    lng: 6.28663
    visitMinutes: 60
    description: {en: "Ruins known for their blackcurrant liqueur", ko: "카시스 술로 유명한 성터"}
  - id: old-bridge
    name: Old Bridge
    nameKo: 에히터나흐 옛 다리
    kind: landmark
    lat: 49.8127
    lng: 6.42639
    visitMinutes: 15
    description: {en: "Stroll over the Sûre into Germany", ko: "걸어서 독일로 건너는 돌다리"}
  - id: rue-de-la-gare
    name: Rue de la Gare
    nameKo: 가르 거리
    kind: shoppingStreet
    lat: 49.814
    lng: 6.4185
    visitMinutes: 20
