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
