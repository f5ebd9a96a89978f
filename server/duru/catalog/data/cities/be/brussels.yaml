id: brussels
name: Brussels
nameKo: 브뤼셀
localName: Bruxelles
aliases: [Brussel, 브뤼쉘]
country: BE
area: western
lat: 50.8467
lng: 4.3525
timezone: Europe/Brussels
rank: 32
nights: {min: 1, usual: 2, max: 3}
bestMonths: [4, 5, 6, 8, 9, 12]
suits: [solo, couple, friends]
tastes: [food, art, history]
scene: old-town
palette: night
description:
  en: Gilded guild houses glow on the Grand-Place. Waffles, chocolate and beer fill the lanes around it.
  ko: 밤이면 그랑플라스의 길드 하우스가 금빛으로 빛나요. 골목마다 와플과 초콜릿 향이 나요.
activities:
  - {en: Grand-Place, ko: 그랑플라스}
  - {en: Chocolate shops, ko: 초콜릿 가게}
  - {en: Magritte Museum, ko: 마그리트 미술관}
nearby:
  - {name: Ghent, nameKo: 겐트, lat: 51.0543, lng: 3.722, travelMinutes: 30}
  - {name: Bruges, nameKo: 브뤼헤, lat: 51.2085, lng: 3.2247, travelMinutes: 60}
  - {name: Dinant, nameKo: 디낭, lat: 50.2605, lng: 4.9125, travelMinutes: 95}
passInfo:
  mainStation: Bruxelles-Midi
  passes: [eurailGlobal, eurailOneCountry]
  reservations:
    en: Eurostar and TGV need a reservation; Belgian InterCity trains do not.
    ko: 유로스타와 TGV는 예약이 필요하고 벨기에 인터시티는 예약 없이 타요.
places:
  - id: grand-place
    name: Grand-Place
    nameKo: 그랑플라스
    kind: square
    lat: 50.84671
    lng: 4.35254
    visitMinutes: 45
    description: {en: "Gilded guild houses; come back after dark", ko: "밤에 더 빛나는 길드 하우스 광장"}
  - id: manneken-pis
    name: Manneken Pis
    nameKo: 오줌싸개 동상
    kind: landmark
    lat: 50.84498
    lng: 4.34999
    visitMinutes: 15
    description: {en: "A tiny statue with a thousand costumes", ko: "옷이 천 벌이 넘는 작은 동상"}
  - id: mont-des-arts
    name: Mont des Arts
    nameKo: 예술의 언덕
    kind: viewpoint
    lat: 50.84421
    lng: 4.35761
    visitMinutes: 30
    description: {en: "Sunset over the garden and town hall spire", ko: "정원 너머 시청 첨탑이 보여요"}
  - id: magritte-museum
    name: Magritte Museum
    nameKo: 마그리트 미술관
    kind: gallery
    lat: 50.84242
    lng: 4.3588
    visitMinutes: 90
    closedOn: [mon]
    description: {en: "The largest collection of the surrealist", ko: "최대 규모의 마그리트 컬렉션"}
  - id: atomium
    name: Atomium
    nameKo: 아토미움
    kind: landmark
    lat: 50.895
    lng: 4.34139
    visitMinutes: 90
    description: {en: "Walk inside a giant iron crystal from 1958", ko: "1958년 엑스포의 거대한 철 결정"}
  - id: cathedral-of-st-michael-and-st-gudula
    name: Cathedral of St Michael and St Gudula
    nameKo: 생미셸 대성당
    kind: church
    lat: 50.84778
    lng: 4.36028
    visitMinutes: 30
    description: {en: "Twin Gothic towers and Renaissance glass", ko: "왕실 결혼식이 열리는 고딕 성당"}
  - id: royal-museums-of-fine-arts
    name: Royal Museums of Fine Arts
    nameKo: 왕립 미술관
    kind: gallery
    lat: 50.84168
    lng: 4.35824
    visitMinutes: 120
    closedOn: [mon]
    description: {en: "Bruegel, Rubens and The Death of Marat", ko: "브뤼헐과 마라의 죽음"}
  - id: royal-palace
    name: Royal Palace
    nameKo: 브뤼셀 왕궁
    kind: palace
    lat: 50.84167
    lng: 4.36222
    visitMinutes: 30
    description: {en: "The king's office, facing the park", ko: "공원을 마주한 국왕의 집무 궁전"}
  - id: cinquantenaire-park
    name: Cinquantenaire Park
    nameKo: 생캉트네르 공원
    kind: park
    lat: 50.84056
    lng: 4.39278
    visitMinutes: 60
    description: {en: "A triple arch flanked by museums", ko: "세 개의 아치 개선문이 선 공원"}
  - id: comics-art-museum
    name: Comics Art Museum
    nameKo: 만화 박물관
    kind: museum
    lat: 50.85125
    lng: 4.36016
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Tintin and the Smurfs in a Horta building", ko: "땡땡과 스머프를 만나는 곳"}
  - id: musical-instruments-museum
    name: Musical Instruments Museum
    nameKo: 악기 박물관
    kind: museum
    lat: 50.84278
    lng: 4.35889
    visitMinutes: 75
    closedOn: [mon]
    description: {en: "Hear the exhibits in an Art Nouveau store", ko: "아르누보 건물에서 듣는 악기 소리"}
  - id: notre-dame-du-sablon
    name: Notre-Dame du Sablon
    nameKo: 사블롱 노트르담 성당
    kind: church
    lat: 50.84034
    lng: 4.35621
    visitMinutes: 20
    description: {en: "Tall stained glass in the antiques quarter", ko: "골동품 거리의 스테인드글라스 성당"}
  - id: horta-museum
    name: Horta Museum
    nameKo: 오르타 박물관
    kind: museum
    lat: 50.82417
    lng: 4.35556
    visitMinutes: 60
    closedOn: [mon]
    bookAhead: true
    description: {en: "The Art Nouveau master's own home", ko: "아르누보 거장이 살던 집"}
  - id: town-hall
    name: Town Hall
    nameKo: 브뤼셀 시청사
    kind: landmark
    lat: 50.84639
    lng: 4.35167
    visitMinutes: 45
    description: {en: "A 96 m Gothic spire topped by St Michael", ko: "96m 첨탑의 고딕 시청"}
  - id: palace-of-justice
    name: Palace of Justice
    nameKo: 브뤼셀 법원
    kind: viewpoint
    lat: 50.83694
    lng: 4.35192
    visitMinutes: 30
    description: {en: "A free lift and wide view from its terrace", ko: "앞 광장에서 보는 시내 전망"}
  - id: parlamentarium
    name: Parlamentarium
    nameKo: 유럽 의회 방문자 센터
    kind: museum
    lat: 50.83997
    lng: 4.37418
    visitMinutes: 75
    description: {en: "A free interactive guide to the EU", ko: "무료로 체험하는 유럽 연합"}
  - id: mini-europe
    name: Mini-Europe
    nameKo: 미니 유럽
    kind: amusement
    lat: 50.89417
    lng: 4.33861
    visitMinutes: 120
    description: {en: "Europe's landmarks at 1:25", ko: "25분의 1로 줄인 유럽 명소"}
  - id: brussels-park
    name: Brussels Park
    nameKo: 브뤼셀 공원
    kind: park
    lat: 50.8446
    lng: 4.3637
    visitMinutes: 30
    description: {en: "Formal avenues between palace and parliament", ko: "왕궁과 의회 사이의 산책로"}
  - id: jeanneke-pis
    name: Jeanneke Pis
    nameKo: 오줌싸개 소녀
    kind: landmark
    lat: 50.84861
    lng: 4.35417
    visitMinutes: 10
    description: {en: "Manneken's sister, down a blind alley", ko: "막다른 골목의 소녀 동상"}
  - id: house-of-european-history
    name: House of European History
    nameKo: 유럽 역사의 집
    kind: museum
    lat: 50.83994
    lng: 4.37876
    visitMinutes: 90
    description: {en: "A free walk through the continent's century", ko: "무료로 보는 유럽 현대사"}
  - id: koekelberg-basilica
    name: Koekelberg Basilica
    nameKo: 쾨켈베르크 대성당
    kind: church
    lat: 50.86667
    lng: 4.31722
    visitMinutes: 60
    description: {en: "An Art Deco giant with a dome terrace", ko: "돔 전망대가 있는 아르데코 성당"}
  - id: chez-leon
    name: Chez Léon
    nameKo: 셰 레옹
    kind: restaurant
    lat: 50.84819
    lng: 4.35404
    visitMinutes: 75
    description: {en: "Mussels and fries since 1893", ko: "1893년부터 이어온 홍합 요리"}
  - id: maison-dandoy
    name: Maison Dandoy
    nameKo: 메종 당두아
    kind: dessert
    lat: 50.84791
    lng: 4.35496
    visitMinutes: 30
    description: {en: "Waffles and speculoos from an 1829 house", ko: "1829년 노포의 와플과 쿠키"}
  - id: delirium-cafe
    name: Delirium Café
    nameKo: 델리리움 카페
    kind: bar
    lat: 50.84845
    lng: 4.35392
    visitMinutes: 60
    description: {en: "A beer list as thick as a phone book", ko: "맥주 메뉴가 책 한 권인 펍"}
  - id: friterie-tabora
    name: Friterie Tabora
    kind: restaurant
    lat: 50.84815
    lng: 4.3517
    visitMinutes: 20
    description: {en: "Twice-fried chips near the Bourse", ko: "두 번 튀긴 벨기에 감자튀김"}
  - id: t-kelderke
    name: "'t Kelderke"
    kind: restaurant
    lat: 50.84627
    lng: 4.35307
    visitMinutes: 75
    description: {en: "Beef stewed in beer, in a Grand-Place cellar", ko: "그랑플라스 지하의 맥주 소고기 찜"}
  - id: a-la-becasse
    name: À la Bécasse
    kind: bar
    lat: 50.8482
    lng: 4.35138
    visitMinutes: 60
    description: {en: "Sweet lambic poured from stone jugs", ko: "도자기 주전자에 담긴 람빅 맥주"}
  - id: le-cirio
    name: Le Cirio
    kind: cafe
    lat: 50.84833
    lng: 4.35069
    visitMinutes: 45
    description: {en: "An 1886 café known for its half-and-half", ko: "1886년 실내 그대로인 카페"}
  - id: royal-saint-hubert-galleries
    name: Royal Saint-Hubert Galleries
    nameKo: 생튀베르 갤러리
    kind: shoppingStreet
    lat: 50.84778
    lng: 4.355
    visitMinutes: 40
    description: {en: "Chocolatiers under an 1847 glass roof", ko: "초콜릿 가게가 모인 유리 아케이드"}
  - id: neuhaus
    name: Neuhaus
    nameKo: 노이하우스
    kind: store
    lat: 50.84749
    lng: 4.35485
    visitMinutes: 20
    description: {en: "The house that invented the praline", ko: "프랄린을 처음 만든 가게"}
  - id: jeu-de-balle-flea-market
    name: Jeu de Balle Flea Market
    nameKo: 죄드발 벼룩시장
    kind: market
    lat: 50.837
    lng: 4.3458
    visitMinutes: 60
    description: {en: "Bric-a-brac every morning in the Marolles", ko: "매일 아침 열리는 벼룩시장"}
  - id: delvaux
    name: Delvaux
    nameKo: 델보
    kind: store
    lat: 50.84759
    lng: 4.35496
    visitMinutes: 30
    description: {en: "Belgian leather bags since 1829", ko: "1829년에 시작한 가죽 가방 명가"}
  - id: brusel
    name: Brüsel
    kind: store
    lat: 50.84766
    lng: 4.34924
    visitMinutes: 30
    description: {en: "Floors of comics and prints", ko: "만화책과 포스터 전문점"}
