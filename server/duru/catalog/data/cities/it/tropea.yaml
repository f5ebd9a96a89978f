id: tropea
name: Tropea
nameKo: 트로페아
localName: Tropea
country: IT
area: southern
lat: 38.678
lng: 15.897
timezone: Europe/Rome
rank: 500
nights: {min: 1, usual: 2, max: 4}
bestMonths: [5, 6, 7, 8, 9]
suits: [couple, friends]
tastes: [beach, romance]
scene: beach
palette: sunset
description:
  en: Old mansions balance on a cliff over white sand. On clear evenings the sun sets beside Stromboli.
  ko: 흰 모래 해변 위 절벽에 옛 저택이 늘어서 있어요. 맑은 날엔 스트롬볼리 화산이 보여요.
activities:
  - {en: Rotonda beach, ko: 로톤다 해변}
  - {en: Island sanctuary, ko: 바위 위 성당}
nearby:
  - {name: Pizzo, nameKo: 피초, lat: 38.7353, lng: 16.1603, travelMinutes: 30}
connections:
  - id: naples-tropea-train
    mode: train
    operatorId: trenitalia
    service: Regionale
    calls: {naples: 0, salerno: 35, tropea: 245}
    fareEur: 45
    isPassCovered: true
    changeAt: [Lamezia Terme]
    isApproximate: true
places:
  - id: santa-maria-dell-isola
    name: Santa Maria dell'Isola
    nameKo: 산타 마리아 델리솔라
    kind: church
    lat: 38.68
    lng: 15.8947
    visitMinutes: 45
    description: {en: "A white church on a rock between beaches", ko: "해변 사이 바위 위의 하얀 성당"}
  - id: capo-vaticano
    name: Capo Vaticano
    nameKo: 카포 바티카노
    kind: viewpoint
    lat: 38.62194
    lng: 15.83222
    visitMinutes: 120
    description: {en: "Granite coves facing the Aeolian Islands", ko: "에올리에 제도가 보이는 곶"}
  - id: tropea-cathedral
    name: Tropea Cathedral
    nameKo: 트로페아 대성당
    kind: church
    lat: 38.67788
    lng: 15.89863
    visitMinutes: 20
    description: {en: "Norman church with two unexploded bombs", ko: "불발탄 두 개를 간직한 성당"}
  - id: rotonda-beach
    name: Rotonda Beach
    nameKo: 로톤다 해변
    kind: beach
    lat: 38.6803
    lng: 15.8985
    visitMinutes: 120
    description: {en: "White sand right under the cliff", ko: "절벽 바로 아래 흰 모래 해변"}
