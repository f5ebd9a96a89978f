id: valletta
name: Valletta
nameKo: 발레타
localName: Valletta
aliases: [Malta, 몰타]
country: MT
area: southern
lat: 35.8989
lng: 14.513
timezone: Europe/Malta
rank: 118
nights: {min: 2, usual: 3, max: 5}
bestMonths: [4, 5, 6, 9, 10]
suits: [solo, couple, family, friends]
tastes: [history, beach, romance]
scene: harbour
palette: golden
description:
  en: The Knights built Malta's capital in honey-coloured stone. Its steep streets all end at the sea.
  ko: 기사단이 세운 벌꿀색 요새 도시예요. 알록달록한 발코니 골목 끝마다 바다가 보여요.
activities:
  - {en: St John's, ko: 성 요한 대성당}
  - {en: Barrakka Gardens, ko: 어퍼 바라카 정원}
  - {en: Harbour boat, ko: 항구 보트}
nearby:
  - {name: Mdina, nameKo: 임디나, lat: 35.886, lng: 14.403, travelMinutes: 35}
  - {name: Marsaxlokk, nameKo: 마샤슬록, lat: 35.8417, lng: 14.5447, travelMinutes: 35}
places:
  - id: st-john-s-co-cathedral
    name: St John's Co-Cathedral
    nameKo: 성 요한 대성당
    kind: church
    lat: 35.89778
    lng: 14.51278
    visitMinutes: 75
    closedOn: [sun]
    description: {en: "Gilded vaults and Caravaggio's largest work", ko: "황금 내부와 카라바조의 대작"}
  - id: upper-barrakka-gardens
    name: Upper Barrakka Gardens
    nameKo: 어퍼 바라카 정원
    kind: viewpoint
    lat: 35.89498
    lng: 14.51202
    visitMinutes: 40
    description: {en: "Cannon fire over the Grand Harbour at noon", ko: "정오에 예포를 쏘는 항구 전망대"}
  - id: grand-master-s-palace
    name: Grand Master's Palace
    nameKo: 기사단장 궁전
    kind: palace
    lat: 35.89883
    lng: 14.51406
    visitMinutes: 75
    description: {en: "State rooms and the Knights' armour", ko: "기사단의 접견실과 갑옷"}
  - id: three-cities
    name: Three Cities
    nameKo: 스리 시티즈
    kind: district
    lat: 35.89243
    lng: 14.51774
    visitMinutes: 150
    description: {en: "Cross by wooden boat to Birgu and its fort", ko: "나무배로 건너는 기사단의 옛 터"}
  - id: fort-st-elmo
    name: Fort St Elmo
    nameKo: 성 엘모 요새
    kind: castle
    lat: 35.90194
    lng: 14.51861
    visitMinutes: 90
    description: {en: "The siege fort, now the war museum", ko: "전쟁 박물관이 된 별 모양 요새"}
  - id: al-saflieni-hypogeum
    name: Ħal Saflieni Hypogeum
    nameKo: 하이포지움
    kind: ruins
    lat: 35.86956
    lng: 14.50688
    visitMinutes: 60
    bookAhead: true
    description: {en: "A 5,000-year-old tomb; book months ahead", ko: "5천 년 된 지하 신전, 예약 필수"}
  - id: blue-grotto
    name: Blue Grotto
    nameKo: 블루 그로토
    kind: nature
    lat: 35.82139
    lng: 14.45667
    visitMinutes: 150
    isExcursion: true
    description: {en: "Small boats into glowing sea caves", ko: "작은 배로 들어가는 푸른 동굴"}
  - id: marsaxlokk
    name: Marsaxlokk
    nameKo: 마샤슬록
    kind: district
    lat: 35.84167
    lng: 14.54456
    visitMinutes: 180
    isExcursion: true
    description: {en: "Painted boats and a Sunday fish market", ko: "알록달록한 배와 일요 어시장"}
  - id: agar-qim
    name: Ħaġar Qim
    nameKo: 하자르 임 신전
    kind: ruins
    lat: 35.82778
    lng: 14.44222
    visitMinutes: 90
    description: {en: "Megalithic temples above the sea", ko: "바다 위 언덕의 거석 신전"}
  - id: city-gate
    name: City Gate
    nameKo: 시티 게이트
    kind: landmark
    lat: 35.89617
    lng: 14.50931
    visitMinutes: 15
    description: {en: "Renzo Piano's entrance by the Triton Fountain", ko: "트리톤 분수 앞 렌초 피아노의 문"}
  - id: lower-barrakka-gardens
    name: Lower Barrakka Gardens
    nameKo: 로어 바라카 정원
    kind: park
    lat: 35.8975
    lng: 14.51778
    visitMinutes: 25
    description: {en: "A little temple at the harbour mouth", ko: "항구 어귀의 작은 신전 정원"}
  - id: national-museum-of-archaeology
    name: National Museum of Archaeology
    nameKo: 국립 고고학 박물관
    kind: museum
    lat: 35.8975
    lng: 14.51125
    visitMinutes: 60
    description: {en: "The tiny prehistoric Sleeping Lady", ko: "선사 시대의 잠자는 여인상"}
  - id: manoel-theatre
    name: Manoel Theatre
    nameKo: 마노엘 극장
    kind: theatre
    lat: 35.89983
    lng: 14.51282
    visitMinutes: 30
    description: {en: "A gilded playhouse from 1731", ko: "1731년에 지은 금빛 극장"}
  - id: caffe-cordina
    name: Caffe Cordina
    nameKo: 카페 코르디나
    kind: cafe
    lat: 35.89856
    lng: 14.51333
    visitMinutes: 40
    description: {en: "Pastizzi under a painted ceiling", ko: "천장화 아래에서 먹는 파스티치"}
  - id: nenu-the-artisan-baker
    name: Nenu the Artisan Baker
    nameKo: 네누
    kind: restaurant
    lat: 35.89905
    lng: 14.51634
    visitMinutes: 75
    description: {en: "Maltese ftira and rabbit stew", ko: "몰타식 피자 프티라와 토끼 요리"}
  - id: rubino
    name: Rubino
    kind: restaurant
    lat: 35.89931
    lng: 14.51215
    visitMinutes: 75
    bookAhead: true
    description: {en: "Daily Maltese dishes in an old sweet shop", ko: "옛 과자점의 몰타 가정식"}
  - id: republic-street
    name: Republic Street
    nameKo: 리퍼블릭 거리
    kind: shoppingStreet
    lat: 35.89762
    lng: 14.51149
    visitMinutes: 60
    description: {en: "Silver filigree along the main street", ko: "은세공 가게가 있는 중심 거리"}
  - id: is-suq-tal-belt
    name: Is-Suq tal-Belt
    nameKo: 발레타 시장
    kind: market
    lat: 35.89792
    lng: 14.51442
    visitMinutes: 45
    description: {en: "Victorian market turned food hall", ko: "빅토리아 시대 건물의 식품 시장"}
