// Made by core/scripts/build-foods.ts from USDA SR28. Do not edit: see docs/foods.md.
export const NAME_ROWS: string = `0 guinness
0% greek yoghurt
0.25 burger pound
0.25 cheese pounder
0.25 chicken
0.25 meal pounder
0.25 pounder
0.5 0.5
0.5 0.5 coffee
0.5 a chicken
0.5 chicken
1 3 coffee
1 bread
1% fat milk
2 j o
2% milk
3 omega
4 cheese pizza
5% beef mince
5% mince
7 up
70% chocolate dark
8 after
8 v
85% chocolate dark
99
99 cone
99 cream ice
99 flake
_alcohol beer
_alcohol lager
_alcohol stout
_bun burger patty
_dairy yoghurt
_dressing mixed salad
_dressing salad
_fat greek yoghurt
_fat milk
_fat yoghurt
_gluten bread
_gluten toast
_lactose milk
_meat piece
_milk coffee
_milk tea
_sugar bull red
_sugar chewing gum
_sugar cola
_sugar cordial
_sugar drink energy
_sugar drink soft
_sugar flavoured water
_sugar squash
a bratwurst roll
a cup soup
a jack snack
acai
acai bowl
actimel
activia
acv
adana
adana kebab
aero
agave
agave syrup
ahead
ahead bar go
ahi
ahi tuna
aioli
air chip fryer
air popcorn popped
alcopop
ale
ale diet ginger
ale ginger
ale pale
ale pie steak
ale real
alfalfa
alfredo
alfredo chicken
alfredo fettuccine
alfredo sauce
alkoholfrey
alkoholfrey bier
all bran
all breakfast day
allsort
allsort liquorice
almond
almond butter
almond butter toast
almond chocolate covered
almond coffee milk
almond croissant
almond drink
almond flaked
almond flour
almond ground
almond latte
almond latte milk
almond milk
almond milk porridge
almond milk unsweetened
aloo
aloo bombay
aloo gobi
aloo saag
alpen
alpen bar
alpro
altbier
amaretto
american
american biscuit
american cheese
american pancake
americano
americano milk
americano white
amstel
anchovy
angel
angel cake
antipasti
aperol
aperol spritz
apfel
apfelkuchen
apfelmus
apfelsaft
apfelschorle
apfelsine
apfelstrudel
apfeltasche
apfelwein
apple
apple cake
apple cider
apple cider vinegar
apple crisp
apple crumble
apple dried ring
apple green
apple juice
apple pie
apple puree
apple raw
apple red
apple ring
apple sauce
apple spritzer
apple stewed
apple strudel
apple tart
apple turnover
appletiser
apricot
apricot danish
apricot dried
arancini
arepa
arme
arme ritter
arrabbiata
arrabbiata penne
arroz
arroz con pollo
artichoke
artichoke heart
artoi
artoi stella
arugula
asian
asian dumpling
asparagus
asparagus soup
assam
aubergine
aubergine dip
aubergine parmigiana
aufschnitt
avocado
avocado salad
avocado smashed
avocado smashed sourdough
avocado toast
ayran
baba
baba ganoush
baby carrot
baby corn
baby jelly
baby potato
baby spinach
baby tomato
babybel
bacardi
bacardi coke
back
back bacon
back bacon rasher
backfisch
bacon
bacon baguette
bacon bap
bacon bap egg
bacon bap sausage
bacon barm
bacon barm egg
bacon boiled
bacon burger
bacon cabbage
bacon canadian
bacon cheese turnover
bacon cheeseburger
bacon chicken sandwich
bacon cob
bacon cob egg
bacon crisp smoky
bacon crispy
bacon egg
bacon egg mcmuffin
bacon egg muffin
bacon egg roll
bacon egg roll sausage
bacon egg sandwich
bacon egg sandwich sausage
bacon joint
bacon lentil soup
bacon lettuce sandwich tomato
bacon medallion
bacon muffin
bacon omelette
bacon rasher
bacon rasher streaky
bacon roll
bacon roll sausage
bacon sandwich
bacon sandwich sausage
bacon streaky
bacon turkey
bag chip
bag soup
bag spice
bagel
bagel cheese cream
bagel cheese cream salmon
bagel chip
bagel cinnamon raisin
bagel everything
bagel lox
bagel salmon smoked
bagel sesame
baguette
baguette banh mi
baguette blt
baguette breakfast
baguette brie
baguette cheese
baguette cheese ham
baguette chicken
baguette egg
baguette filled
baguette garlic
baguette ham
baguette sausage
baguette tuna
bailey
bake
bake bean sausage
bake broccoli
bake cheese onion
bake chicken
bake chicken pasta
bake pasta
bake pasta tuna
bake potato
bake steak
bake vegetable
baked bean
baked bean cheese potato
baked bean potato
baked bean toast
baked cheese potato
baked chicken
baked chip oven
baked crisp
baked egg
baked fish
baked mayonnaise potato tuna
baked oat
baked potato
baked potato tuna
baked salmon
baked ziti
bakewell
bakewell cherry
bakewell slice
bakewell tart
baklava
ball
ball chicken
ball chocolate malt
ball dough
ball energy
ball lindt
ball protein
ball rice
ballygowan
balsamic
balsamic dressing
balsamic vinegar
balti
balti chicken
balti lamb
balti prawn
balti vegetable
bamboo
bamboo shoot
banana
banana bread
banana cake
banana chip
banana cream pie
banana milkshake
banana muffin
banana pancake
banana sandwich
banana smoothy
banane
bananen
banger
banger mashed
banh
banoffee
banoffee pie
bao
bao bun
bap
bap breakfast
bap cheese
bap egg
bap egg sausage
bap ham
bap sausage
bar breakfast
bar brunch
bar bubbly chocolate flaked or
bar cake
bar candy
bar caramel chocolate
bar cereal
bar cereal chocolate
bar cereal filled fruit
bar chewy
bar chocolate
bar chocolate coconut
bar chocolate cream filled
bar chocolate honeycomb
bar chocolate peanut
bar chocolate wafer
bar clif
bar club
bar cream ice
bar date
bar doom
bar energy
bar fruit nut
bar fulfil
bar granola
bar grenade
bar k special
bar kind
bar lion
bar mar
bar muesli
bar nakd
bar nut
bar oat
bar peanut
bar protein
bar quest
bar snack
bara
bara brith
barbecue chicken
barbecue chicken pizza
barbecue chip
barbecue rib
barbecue sauce
barley
barley pearl
barm
barm cake
barm chip
barm egg sausage
barmbrack
barry
barry tea
basa
basil
basil pasta tomato
basil soup tomato
basmati
basmati rice
bass
bass sea
batch
batch bread
battenberg
batter
batter cod
batter fish
batter sausage
battered breaded fish or
battered chicken
battered chip cod
battered chip fish
battered cod
battered haddock
battered sausage
bauernfruhstuck
beamish
bean
bean beef black sauce
bean black
bean black chicken sauce
bean black eyed
bean black soup
bean borlotti
bean broad
bean burger
bean burrito
bean burrito cheese
bean butter
bean cannellini
bean cheese jacket potato
bean cheese melt sausage
bean chilli
bean chocolate
bean curd
bean fava
bean french
bean garbanzo
bean green
bean haricot
bean heinz
bean jacket potato
bean jelly
bean kidney
bean melt sausage
bean mixed
bean pinto
bean red
bean refried
bean rice
bean runner
bean salad
bean soup
bean soya
bean sprout
bean stew
bean string
bean toast
bean white
bear
bear gummy
bearnaise
bechamel
beck
beef
beef bourguignon
beef braised
beef broth
beef burger
beef burrito
beef casserole
beef chilli
beef chilli crispy
beef chow mein
beef cooked lean mince
beef cooked mince
beef corn
beef corned
beef corned hash
beef corned pasty
beef corned sandwich
beef crisp onion
beef curry
beef deli
beef dinner roast
beef fry stir
beef gravy
beef ground
beef ground lean
beef guinness stew
beef jerky
beef lasagne
beef lean mince
beef lean mince raw
beef madra
beef mince
beef mince raw
beef noodle
beef patty
beef pie
beef raw
beef roast
beef roast sandwich
beef roast sliced
beef roulade
beef salad
beef salt
beef sandwich
beef sausage
beef soup vegetable
beef steak
beef stew
beef stroganoff
beef taco
beef wellington
beer
beer craft
beer dark
beer ginger
beer light
beer root
beer strong
beer wheat
beer zero
beeren
beet
beetroot
beetroot juice
beetroot soup
beilagensalat
belegte
belegte brot
belegte roll
belgian
belgian bun
belgian waffle
bell
bell pepper
belly
belly pork
belvita
belvita biscuit breakfast
ben
ben jerry
benedict
benedict egg
benny
benny egg
bergkase
berliner
berry
berry cream
berry frozen
berry goji
berry mixed
berry smoothy
berry yoghurt
bete
bete rote
beyond
beyond burger
bhaji
bhaji onion
bhuna
bhuna chicken
bhuna lamb
bhuna prawn
bibimbap
bienenstich
bier
bifi
bigo
biltong
bircher
bircher muesli
birne
birnen
birra
birra moretti
birthday
birthday cake
biryani
biryani chicken
biryani lamb
biryani vegetable
biscoff
biscotti
biscuit
biscuit bourbon
biscuit breakfast
biscuit breakfast sandwich
biscuit butter
biscuit buttermilk
biscuit cheese
biscuit chocolate
biscuit chocolate sandwich
biscuit club
biscuit cream
biscuit digestive
biscuit ginger
biscuit gravy
biscuit malted milk
biscuit mary
biscuit milk wheat
biscuit oat
biscuit penguin
biscuit plain
biscuit rich tea
biscuit sausage
biscuit shortbread
biscuit wafer
biscuit water
biscuit wheat
bismarck
bismarck herring
bisque
bisque lobster
bisto
bite cheese
bite chicken
bite egg
bitter
bitter lemon
bitter shandy
blaa
black bread
black coffee
black coffee sugar
black eyed pea
black forest gateau
black forest ham
black long
black olive
black pepper
black pudding
black pudding white
black tea
blackberry
blackcurrant
blackcurrant juice
blackcurrant squash
blanc
blanc sauvignon
blanket
blanket pig
blaubeeren
bleu
bleu cordon
blini
blondy
blood
blood orange
blood sausage
bloody
bloody mary
bloomer
blt
blt sandwich
blue
blue cheese
blue cheese dressing
blue riband
blueberry
blueberry muffin
blueberry pancake
blueberry pie
blueberry yoghurt
blumenkohl
blutwurst
bmt
bmt italian
board
board cheese
boba
bock
bockwurst
bohnen
boiled carrot
boiled egg
boiled egg hard
boiled egg salad
boiled egg soft
boiled egg soldier
boiled potato
boiled rice
boiled sweet
boiled vegetable
bok
bok choy
bologna
bologna sandwich
bolognese
bolognese pasta
bolognese sauce
bolognese spaghetti
bombay
bombay mix
bombay potato
bonbon
bone
bone broth
bone steak t
boost
borek
borlotti
borscht
bottle cola
bottled
bottled water
bouillon
bounty
bourbon
bourbon chocolate
bourbon cream
bourbon whisky
bourguignon
boursin
bovril
bowl buddha
bowl burrito
bowl burrito chicken
bowl cereal
bowl chicken rice
bowl chipotle
bowl fruit
bowl grain
bowl poke
bowl smoothy
bowl teriyaki
box chilli salt
box kebab
box munchy
box snack
box spice
boxty
brack
brack tea
braeburn
braised cabbage red
bran
bran cereal
bran flake
bran muffin
bran oat
bran raisin
bran sultana
brandy
brandy coke
branston
branston pickle
brat
bratensosse
brathahnchen
bratkartoffeln
bratwurst
bratwurst roll
bratwurste
brava
brava patata
brazil
brazil nut
bread
bread brown
bread brown irish
bread brown soda
bread bun
bread butter
bread butter pudding
bread buttered
bread cake
bread cheese
bread cold cut
bread courgette
bread crusty
bread dumpling or suet
bread eggy
bread french
bread fried
bread fruit
bread garlic
bread garlic naan
bread granary
bread italian
bread jam
bread lentil
bread malt
bread multigrain
bread naan
bread nut
bread pitta
bread potato
bread pudding
bread pumpkin
bread raisin
bread roll
bread rye
bread seeded
bread sliced
bread soda
bread sourdough
bread spelt
bread tiger
bread turkish
bread wheaten
bread white
bread wholemeal
breadcrumb
breaded chicken
breaded chicken fillet
breaded cod
breaded cutlet
breaded fish
breaded haddock
breaded prawn
breadstick
breakaway
breakfast burrito
breakfast cereal
breakfast cooked
breakfast egg muffin
breakfast english
breakfast english full
breakfast english tea
breakfast fried
breakfast full
breakfast full irish
breakfast full scottish
breakfast irish
breakfast large
breakfast muffin
breakfast muffin sausage
breakfast roll
breakfast sandwich
breakfast sausage
breakfast smoothy
breakfast taco
breakfast vegetarian
breakfast wrap
bream
bream sea
breast
breast chicken
breast chicken cooked
breast chicken fillet
breast chicken raw
breast duck
breast turkey
brek
brek ready
brew
brew cold
breze
brezel
brezeln
brezn
bridy
brie
brie cheese
brie sandwich
brine
brine tuna
brioche
brioche bun
brisket
brith
broad
broccoli
broccoli cheddar soup
broccoli quiche
broccoli soup
broccoli soup stilton
broccolini
brokkoli
brot
brot marmelade
broth
broth chicken
broth chicken soup
broth scotch
broth vegetable
brotzeit
brown butter toast
brown buttered toast
brown cooked rice
brown hash
brown pasta
brown rice
brown roll
brown sauce
brown sugar
brown toast
browny
browny chocolate
bru
bru diet irn
bru irn
bruhe
brulee
brulee creme
bruschetta
brussel
brussel sprout
bubble
bubble squeak
bubble tea
bubbly
buckwheat
buckwheat noodle
bud
bud light
buddha
budweiser
bueno
bueno kinder
buffalo
buffalo wing
buffet
builder
builder tea
bulette
buletten
bulgogi
bulgur
bulgur salad
bulgur wheat
bull
bull red
bull red vodka
bulletproof
bulletproof coffee
bulmer
bun
bun burger
bun chelsea
bun cinnamon
bun cream
bun cross hot
bun currant
bun dog hot
bun iced
bun pork
bun steamed
bun sweet
bunless
bunless burger
burek
burger
burger cheese
burger chicken
burger chicken fillet
burger chicken grilled
burger chip
burger double
burger fish
burger fry
burger halloumi
burger impossible
burger king whopper
burger large macaroni
burger meal
burger mushroom
burger patty
burger plant
burger salmon
burger sauce
burger turkey
burger vegan
burger vegetable
burger vegetarian
burger zinger
burrata
burrito
burrito chicken
burrito vegetable
butter
butter cashew
butter chicken
butter clarified
butter coffee
butter cooky peanut
butter croissant
butter crunchy peanut
butter cup peanut
butter granary toast
butter jam toast
butter jelly peanut sandwich
butter light
butter marmalade toast
butter nut
butter peanut
butter peanut sandwich
butter peanut smooth
butter peanut toast
butter pretzel
butter seed
butter seed sunflower
butter toast
butter toast wholemeal
butterbrezel
butterbrot
buttercream
buttered popcorn
buttered toast
buttered toast wholemeal
butterkase
butterkek
buttermilk
butternut
butternut soup squash
butternut squash
buttery
buttery cracker
button
button chocolate
button mushroom
cabbage
cabbage chinese
cabbage cooked
cabbage raw
cabbage red
cabbage roll
cabbage savoy
cabbage soup
cabbage stuffed
cabbage white
cabernet
cabernet sauvignon
cacao
cacao nib
cacciatore
cacciatore chicken
cacik
cadbury
caesar
caesar chicken salad
caesar chicken wrap
caesar dressing
caesar salad
cafe lait
caffe
caffe latte
caffe mocha
caipirinha
cajun
cajun chicken
cake
cake carrot
cake chocolate
cake chocolate fudge
cake christma
cake coffee
cake coffee walnut
cake corn
cake crab
cake cream
cake crumb
cake drizzle lemon
cake eccle
cake fairy
cake fish
cake fruit
cake ginger
cake iced
cake jaffa
cake lemon
cake madeira
cake marble
cake plum
cake potato
cake pound
cake red velvet
cake rice
cake rock
cake sponge
cake sponge victoria
cake vanilla
cake welsh
calamari
calamari ring
california
california roll
calippo
calzone
camembert
camembert cheese
camomile
camomile tea
canadian
canderel
candy
candy hard
canned cocktail fruit
canned coconut milk
canned fruit
canned oil tuna
canned peach
canned salmon
canned spaghetti
canned tomato
canned tuna water
cannellini
cannelloni
canola
canola oil
cantaloupe
caper
cappuccino
cappuccino coffee
cappuccino milk oat
cappuccino oat
cappuccino skinny
caprese
caprese sandwich
capri
capri sun
capsicum
caramel
caramel creme
caramel digestive
caramel latte
caramel macchiato
caramel popcorn
caramel sauce
caramel shortbread
caramel slice
caramel square
caramel wafer
caramelised
caramelised onion
carbonara
carbonara chicken
carbonara pasta
carbonara spaghetti
carbonated
carbonated water
carling
carlsberg
carne
carne chilli con
carne chilli con rice
carne chilli sin
carnita
carp
carrot
carrot cooked
carrot coriander soup
carrot juice
carrot mashed parsnip
carrot mashed swede
carrot pea
carrot raw
carrot roast
carrot soup
carrot stick
carvery
carvery dinner
carvery lunch
cashew
cashew chicken
cashew milk
cashew nut
cassava
casserole
casserole chicken
casserole sausage
casserole tuna
casserole vegetable
cassoulet
catfish
cauliflower
cauliflower cheese
cauliflower rice
cauliflower soup
cava
cavolo
cavolo nero
celebration
celeriac
celery
celery juice
celery stick
cereal
cereal chocolate
cereal crisped rice
cereal hoop
cereal milk
cereal sugary
cevapcici
ceviche
chai
chai latte
chai masala
chai tea
challah
chamomile
chamomile tea
champ
champagne
champignon
chana
chana masala
chapati
charcutery
chard
chard swiss
chardonnay
cheddar
cheddar cheese
cheddar cracker
cheddar light
cheddar mature
cheddar mini
cheddar sandwich
cheerio
cheerio honey nut
cheese
cheese cheshire
cheese chip
cheese chip garlic
cheese cottage
cheese cracker
cheese cream
cheese cream light
cheese crisp onion
cheese croissant
cheese croissant ham
cheese curd
cheese dip
cheese egg sandwich
cheese feta
cheese flan
cheese fondue
cheese goat
cheese goat salad
cheese grated
cheese grilled
cheese grilled sandwich
cheese grilling
cheese ham jambon
cheese ham omelette
cheese ham panini
cheese ham pastry
cheese ham roll
cheese ham sandwich
cheese ham sandwich toasted
cheese ham toasty
cheese ham wrap
cheese hard
cheese jack pepper
cheese jacket potato
cheese lancashire
cheese light
cheese macaroni
cheese mini
cheese mozzarella
cheese naan
cheese nacho
cheese omelette
cheese onion pasty
cheese onion pie
cheese onion roll
cheese onion sandwich
cheese onion slice
cheese onion tayto
cheese onion toasty
cheese open sandwich
cheese panini
cheese parmesan
cheese pasta
cheese pasty
cheese pickle sandwich
cheese pie
cheese pizza
cheese pizza tomato
cheese processed slice
cheese puff
cheese quesadilla
cheese raclette
cheese roll
cheese salad
cheese salad sandwich
cheese sandwich
cheese sandwich toasted
cheese sandwich tomato
cheese sandwich turkey
cheese sauce
cheese scone
cheese sheep
cheese slice
cheese soft
cheese spatzle
cheese spread
cheese steak sub
cheese stick
cheese straw
cheese string
cheese swiss
cheese toast
cheese toasty
cheese toasty tomato
cheese triangle
cheese twist
cheese wrap
cheeseburger
cheeseburger double
cheesecake
cheesecake strawberry
cheesesteak
cheesesteak philly
cheestring
cheesy
cheesy chip
cheesy pasta
cheeto
cheez
cheez it
chef
chef salad
chelsea
cherry
cherry cola
cherry juice
cherry pie
cherry tomato
cherry yoghurt
cheshire
chestnut
chestnut mushroom
chestnut roast
chestnut water
chevre
chew
chew fruit
chewing
chewing gum
chewy
chewy sweet
chia
chia pudding
chia seed
chicken
chicken chilli sweet wrap
chicken chinese
chicken chinese curry
chicken chip
chicken chop suey
chicken chow mein
chicken coronation sandwich
chicken cream sauce
chicken cream soup
chicken creamy
chicken crispy
chicken crispy sandwich
chicken crispy wrap
chicken curry
chicken curry green
chicken curry green thai
chicken curry katsu
chicken curry korma
chicken curry red
chicken curry red thai
chicken curry rice
chicken curry thai
chicken curry tikka
chicken cutlet
chicken deli
chicken dhansak
chicken dinner
chicken dinner roast
chicken dipper
chicken doner
chicken doner kebab
chicken dopiaza
chicken drumstick
chicken dumpling
chicken enchilada
chicken escalope
chicken fajita
chicken fillet
chicken fillet roll
chicken finger
chicken fricassee
chicken fried
chicken fried rice
chicken fried southern
chicken fried southern wrap
chicken fried steak
chicken fry stir
chicken general tso
chicken goujon
chicken gravy
chicken grilled
chicken grilled salad
chicken hunter
chicken jalfrezi
chicken jerk
chicken josh rogan
chicken katsu
chicken kebab
chicken kebab shish
chicken kiev
chicken korma
chicken kung pao
chicken kyiv
chicken leek pie
chicken leg
chicken lemon
chicken liver
chicken madra
chicken masala tikka
chicken mayonnaise sandwich
chicken mcnugget
chicken mince
chicken mushroom noodle pot
chicken mushroom pie
chicken noodle
chicken noodle soup
chicken nugget
chicken or sausage turkey
chicken orange
chicken pakora
chicken panini
chicken parmesan
chicken parmigiana
chicken pasta
chicken pasta pesto
chicken pasta salad
chicken pathia
chicken pepper salt
chicken peri peri
chicken pie
chicken pie pot
chicken piece
chicken piri piri
chicken pizza
chicken popcorn
chicken quesadilla
chicken raw thigh
chicken rice
chicken rice teriyaki
chicken rice vegetable
chicken risotto
chicken roast
chicken roast skin
chicken roll
chicken rotissery
chicken royale
chicken saag
chicken salad
chicken salad sandwich
chicken salad wrap
chicken samosa
chicken sandwich
chicken sandwich stuffing
chicken sandwich tikka
chicken satay
chicken sausage
chicken schnitzel
chicken select
chicken sesame
chicken shawarma
chicken shish
chicken skewer
chicken slice
chicken sliced
chicken soup
chicken soup sweetcorn
chicken soup vegetable
chicken sour sweet
chicken stew
chicken strip
chicken sub
chicken sub teriyaki
chicken subway teriyaki
chicken supreme
chicken szechuan
chicken taco
chicken tagine
chicken tandoori
chicken tender
chicken thigh
chicken tikka
chicken tikka wrap
chicken traybake
chicken vegan
chicken vegetable
chicken vindaloo
chicken whole
chicken wing
chicken wrap
chickpea
chickpea curry
chickpea roast
chickpea salad
chickpea stew
chicory
chilli
chilli crisp sweet
chilli dog
chilli nacho
chilli pepper
chilli rice
chilli sauce
chilli sauce sweet
chilli turkey
chilli vegetable
chilli vegetarian
chinese takeaway
chip
chip chip shop
chip chipper
chip chippy
chip chocolate
chip chocolate cooky
chip chocolate muffin
chip chunky
chip cod
chip corn
chip cream onion sour
chip curry
chip curry sauce
chip currywurst
chip cut thick
chip dip
chip dip tortilla
chip doner meat
chip egg
chip egg gammon
chip egg ham
chip fish
chip french fry
chip gravy
chip guacamole
chip haddock
chip kale
chip kebab meat
chip kettle
chip nacho
chip oven
chip paprika
chip pepper salt
chip pie
chip pitta
chip plantain
chip potato
chip potato sweet
chip roll
chip salsa
chip salt vinegar
chip sandwich
chip sausage
chip schnitzel
chip serving
chip steak
chip taco
chip tortilla
chipolata
chipotle
chipper
chive
chocolat
chocolat pain
chocolate
chocolate cooky
chocolate cream ice
chocolate croissant
chocolate dark
chocolate dark digestive
chocolate dessert
chocolate digestive
chocolate digestive milk
chocolate double muffin
chocolate doughnut
chocolate drinking
chocolate eclair
chocolate egg
chocolate egg fondant
chocolate filled
chocolate finger
chocolate frog
chocolate fruit nut
chocolate hazelnut
chocolate hobnob
chocolate hot
chocolate hot instant
chocolate hot machine vending
chocolate ice
chocolate kinder
chocolate milk
chocolate milkshake
chocolate mint
chocolate mousse
chocolate muffin
chocolate nut
chocolate orange
chocolate peanut
chocolate plain
chocolate protein shake
chocolate pudding
chocolate raisin
chocolate rose
chocolate sandwich spread
chocolate sauce
chocolate shake
chocolate spread
chocolate spread toast
chocolate syrup
chocolate twist
chocolate white
choi
choi pak
chop
chop lamb
chop pork
chop pork raw
chopped tomato
chorizo
chorizo sausage
chow
chow mein
chow mein prawn
chow mein special
chow mein vegetable
chowder
chowder clam
chowder corn
chowder seafood
choy
christma
christma dinner
christma pudding
chunk
chunk pineapple
chunk tuna
chunky kat kit
chunky kitkat
churro
chutney
chutney mango
chutney onion
chutney or pickle
ciabatta
cider
cider hard
cider vinegar
cilantro
cinnamon
cinnamon roll
cinnamon swirl
clam
clarified
clementine
clif
clotted
clotted cream
clotted cream jam scone
cloudy
cloudy lemonade
clove
clove garlic
club
club lemon
club mate
club orange
club sandwich
club soda
cluster
cluster oat
cob
cob corn
cob sausage
cobb
cobb salad
cobbler
coca
coca cola
cockle
cocktail
cocktail crisp prawn
cocktail fruit
cocktail prawn
cocktail sausage
coco
coco pop
cocoa
cocoa powder
coconut
coconut cream
coconut curry
coconut desiccated
coconut drink milk
coconut flake
coconut latte
coconut milk
coconut oil
coconut rice
coconut water
coconut yoghurt
cod
cod fish
cod fish white
cod fishcake
cod liver oil
cod raw
coddle
coddle dublin
coffee
coffee cream
coffee creamer
coffee decaf
coffee drip
coffee filter
coffee iced
coffee instant
coffee instant milk
coffee latte
coffee machine vending
coffee mate
coffee milk
coffee milk oat
coffee milk plant
coffee milk soya
coffee milk sugar
coffee milky
coffee mocha
coffee sugar
coffee sugar white
coffee turkish
coffee white
coffee whitener
cognac
coke
coke daniel jack
coke diet
coke diet rum
coke diet vodka
coke diet whisky
coke jack
coke jd
coke rum
coke vodka
coke whisky
coke zero
cola
cola diet
cola light
cola orange
cola spirit
cola zero
colada
colada pina
colby
colcannon
cold cut
cold cut sub
cold meat platter
coleslaw
coley
collagen
collagen powder
collard
collard green
compote
compote fruit
comte
con
condensed
condensed milk
cone
cone cream ice
cone cream ice wrapped
cooked green
cooked ham
cooked lamb mince
cooked mince pork
cooked mince turkey
cooked noodle
cooked noodle rice
cooked onion
cooked pasta
cooked pasta wholemeal
cooked rice
cooked rice white
cooked spinach
cooking
cooking oil
cooky
cooky cream dough ice
cooky oatmeal
cooky oatmeal raisin
cooky oreo
cooky sugar
coor
coor light
coq
coq vin
cordial
cordial elderflower
cordon
coriander
corn
corn dog
corn flake
corn fritter
corn kettle
corn tortilla
cornbread
corned
corner
corner muller
cornetto
cornflake
cornflake crunchy nut
cornichon
cornish
cornish pasty
corny
corona
coronation
cortado
cos
cosmopolitan
cotta
cotta panna
cottage
cottage pie
cough
cough drop
cough sweet
courgette
courgette fritter
courgette noodle
courgetti
couscous
couscous salad
covered
cow
cow laughing
crab
crab leg
crab meat
crab stick
cracker
cracker cream
cracker goldfish
cracker graham
cracker prawn
cracker rice
cracker ritz
cracker seeded
cracker wholemeal
crackling
craft
craisin
cranberry
cranberry dried
cranberry juice
cranberry sauce
cranberry vodka
cream
cream crisp onion sour
cream custard
cream dip sour
cream double
cream doughnut
cream egg
cream full milk
cream heavy
cream ice
cream ice luxury
cream ice sandwich
cream ice strawberry
cream ice sundae
cream ice vanilla
cream irish
cream jam scone
cream light
cream liqueur
cream mushroom soup
cream pasta sauce
cream pouring
cream puff
cream salad
cream sauce
cream single
cream slice
cream soup tomato
cream sour
cream soured
cream spray
cream squirty
cream strawberry
cream tea
cream wheat
cream whipped
cream whipping
creamed potato
creamed spinach
creamer
creamy dressing
creamy pasta
creme
creme egg
creme fraiche
crepe
cress
cress egg sandwich
crisp
crisp deal drink meal sandwich
crisp deal meal
crisp flavoured
crisp lentil
crisp ready salted
crisp salt vinegar
crisp sandwich
crisp stacked
crisp tayto
crisp toffee
crisp vegetable
crispbread
crisped
crispy duck
crispy rice
croissant
croque
croque monsieur
croquette
croquette potato
cross
crouton
crudite
crumb
crumble
crumble fruit
crumble rhubarb
crumpet
crunchy
crunchy muesli
crunchy nut
crust
crust pie
crust pizza stuffed
crust pizza thin
crusty roll
cucumber
cucumber pickled
cucumber salad
cucumber salad tomato
cucumber sandwich
cucumber sandwich tuna
cucumber water
cullen
cullen skink
cumberland
cumberland sausage
cup fruit
cup noodle
cupcake
cupcake red velvet
cuppa
cuppa soup
cuppa tea
curd
curd lemon
cured
cured ham
curly
curly fry
currant
curry
curry fish
curry goat
curry green
curry green thai
curry katsu
curry king prawn
curry lamb
curry lentil
curry massaman
curry paneer
curry potato sweet
curry prawn
curry red
curry red thai
curry rice
curry sauce
curry sausage
curry thai
curry tofu
curry vegetable
currywurst
currywurst pomme
custard
custard doughnut
custard egg
custard slice
custard tart
cut
cut oat steel
cutlet
cutlet lamb
daiquiri
dairy
dairy milk
dairylea
dairylea triangle
dal
dal lentil
dal tarka
daniel
daniel jack
danish
danish maple pecan
danish pastry
danish pecan
dark lindt
date
date medjool
dauphinoise
dauphinoise potato
day
daz
daz haagen
deal
deal drink meal
deal meal
deal meal sandwich
decaf
decaf tea
decker
decker double
deli meat
deli turkey
delight
delight turkish
demerara
desiccated
desperado
dessert
dessert gelatin
dessert wine
devilled
devilled egg
dew
dew mountain
dhansak
dick
dick spotted
diet dr pepper
diet drink energy
diet drink fizzy
diet lemonade
diet mixer spirit
diet orangeade
diet pepsi
diet soda
diet squash
diet tonic water
diet yoghurt
digestive
dijon
dijon mustard
dill
dill pickle
diluted
diluted orange
diluted squash
diluting
diluting juice
dim
dim sum
dinner frozen
dinner ham turkey
dinner lamb roast
dinner pork roast
dinner roast
dinner roast turkey
dinner roll
dinner sunday
dinner turkey
dinner tv
dip
dip garlic
dip onion
dip yoghurt
dipper
dippy
dippy egg
dodger
dodger jammy
dog
dog hot
dog hot sausage
dolma
dolmade
domino pizza
doner
doner durum
doner kebab
doner kebab lamb
doner lamb
doner meat
doner wrap
donerteller
doom
dopiaza
dorito
dosa
dough
doughnut
doughnut glazed
doughnut jam
doughnut jelly
doughnut ring
doughnut sugar
dr
dr pepper
dragon
dragon fruit
dressing
dressing french
dressing honey mustard
dressing island thousand
dressing italian
dressing light
dressing ranch
dressing salad
dressing salad side
dressing yoghurt
dried fig
dried fruit
dried fruit mixed
dried mango
dried plum
dried sun tomato
drink
drink electrolyte
drink energy
drink fizzy
drink fruit
drink isotonic
drink juice
drink malt
drink malted milk
drink oat
drink probiotic
drink protein
drink soft
drink soya
drink sport
drink yoghurt
drinking yoghurt
drip
dripping
drizzle lemon
drop
drumstick
dry oat
dry pasta
dry peanut roast
dry rice
dry toast
dublin
duck
duck hoisin wrap
duck pancake
duck peking
duck roast
duck roll spring
duck wrap
dumpling
dumpling pork
dumpling potato
duplo
durum
earl
earl grey
earl grey tea
easter
easter egg
easy
easy egg over
easy peeler
eccle
eclair
edam
edamame
edamer
egg
egg florentine
egg fried
egg fried rice
egg fried sandwich
egg fried toast
egg kinder
egg mayonnaise
egg mayonnaise sandwich
egg mcmuffin
egg mcmuffin sausage
egg mini
egg muffin
egg muffin sausage
egg noodle
egg omelette
egg poached
egg poached toast
egg raw
egg roll
egg roll sausage
egg royale
egg salad
egg salad sandwich
egg sandwich
egg sandwich sausage
egg scotch
egg scrambled
egg scrambled toast
egg toast
egg white
egg wrap
egg yolk
eggnog
eggy
ei
ei gekochte
eier
eier gekochte
eierkuchen
eiersalat
eintopf
eis
eisbein
eiskaffee
eistee
eiweissriegel
elderflower
electrolyte
emmental
emmentaler
empanada
enchilada
endive
energy
energy lucozade
energy monster
english full
english muffin
ente
entrecote
erbsen
erbsensuppe
erdbeeren
erdbeerjoghurt
erdbeerkuchen
erdnusse
escalope
espanola
espanola tortilla
espresso
espresso macchiato
eton
eton mess
evaporated
evaporated milk
everything
evian
evoo
ew
ew pad see
expresso
extra mint strong
extra oil olive virgin
extract
extract toast yeast
extract yeast
eye
eye rib steak
eyed
fage
faggot
fairy
fajita
fajita steak
falafel
falafel pitta
falafel sandwich
falafel wrap
fanta
fanta lemon
fanta orange
fanta zero
farl
farl potato
farl soda
farro
fashioned
fashioned old
fava
feast
feast meat
feast meat pizza
fennel
ferrero
ferrero rocher
feta
feta pastry spinach
feta salad
fettuccine
fibre
fibre fruit
fig
fig newton
fig roll
filled pasta
filled roll
fillet fish
fillet fish o
fillet pork
fillet quorn
fillet salmon
fillet steak
filous
filous petit
filter
filterkaffee
finger
finger fish
finger fish sandwich
finger shortbread
fisch
fischbrotchen
fischstabchen
fish
fish fried
fish goujon
fish grilled
fish oil
fish pie
fish potato
fish raw
fish sandwich
fish soup
fish stick
fish supper
fish taco
fish tuna
fish white
fishcake
fishcake salmon
fizzy lemonade
fizzy orange
fizzy water
fladenbrot
flake
flake frosted
flake rice wheat
flake yeast
flaked
flambee
flambee tarte
flammkuchen
flan
flapjack
flat
flat milk oat white
flat oat white
flat skinny white
flat white
flatbread
flavoured milk
flavoured water
flax
flax seed
flaxseed
flaxseed ground
fleischkase
fleischkasebrotchen
fleischpflanzerl
fleischsalat
fleischwurst
flip
flora
florentine
flounder
flour
flour tortilla
flour wheat
focaccia
fondant
fondue
for pasta sauce tomato
forelle
forest
forest fruit
formaggi
formaggi quattro
foster
frai
frai fromage
fraiche
frangipane
frankfurter
franzbrotchen
frappe
frappuccino
frazzle
freddo
french fry
french onion soup
french stick
french toast
fresh fruit
fresh herb
fricassee
fried mushroom
fried noodle stir
fried noodle vegetable
fried onion
fried pepper
fried plantain
fried pork rice
fried potato
fried prawn
fried prawn rice
fried rice
fried rice special
fried rice vegetable
fried slice
fried stir vegetable
fried tofu
fried tomato
frijj
frikadelle
frikadellen
frischkase
frite
frite pomme
frite steak
frittata
fritter
fritter vegetable
frog
fromage
froot
froot loop
frosted
frosting
frosty
froyo
frozen pizza
frozen vegetable
frozen yoghurt
fruchtetee
fruchtjoghurt
fruhlingsrolle
fruit
fruit greek yoghurt
fruit gum
fruit juice
fruit juice mixed
fruit kiwi
fruit leather
fruit mix nut
fruit mixed
fruit nut
fruit passion
fruit pastille
fruit pie
fruit porridge
fruit pot
fruit punch
fruit quark
fruit roll
fruit salad
fruit scone
fruit sharon
fruit shoot
fruit smoothy
fruit snack
fruit summer
fruit tart
fruit tea
fruit yoghurt
fry
fry halloumi
fry home
fry loaded
fry mcdonald
fry oven
fry pork stir
fry potato sweet
fry prawn stir
fry skinny
fry stir
fry stir tofu
fry stir vegetable
fry taco
fry ulster
fry up
fry up vegetarian
fryer
fudge
fulfil
full irish
full scottish
funghi
funghi pizza
fusilli
g t
gala
galaxy
galaxy ripple
galia
galia melon
gallo
gallo pico
game
gammon
gammon steak
gan
ganoush
garbanzo
garden
garden pea
garden salad
garlic
garlic kiev
garlic knot
garlic mayonnaise
garlic mushroom
garlic naan
garlic prawn
garlic sauce
garnelen
gateau
gatorade
gazpacho
gebratene
gebratene nudeln
gefullte
gefullte paprika
gekochte
gelatin
gelato
gem
gem midget
gem small
gemischter
gemischter salat
gemuse
gemusesuppe
general
germ
germ wheat
german sausage
geschnetzelte
gewurzgurke
ghee
gherkin
gin
gin lemonade
gin slimline
gin slimline tonic
gin tonic
ginger
ginger lemon tea
ginger nut
ginger shot
ginger tea
ginger whisky
gingerbread
gingerbread man
gingersnap
glass noodle
glass red
glass white
glazed
gluhwein
gnocchi
goat
goat milk
gobi
goji
golabki
golden
golden porridge syrup
golden syrup
goldfish
goose
goose roast
gooseberry
goreng
goreng nasi
gorgonzola
gouda
goujon
goulash
goulash soup
graham
grain
grain long rice
grain nutri
grana
grana padano
granary toast
granny
granny smith
granola
granola pot
granola yoghurt
grape
grape green
grape juice
grape red
grapefruit
grapefruit juice
grappa
gratin
gratin potato
gratin vegetable
graubrot
gravlax
gravy
gravy onion
greek honey yoghurt
greek salad
greek style yoghurt
greek yoghurt
green
green juice
green lentil
green mixed
green olive
green onion
green pea
green pepper
green salad
green smoothy
green spring
green tea
green vegetable
gregg roll sausage
grenade
grey
griessbrei
grigio
grigio pinot
grill
grill mixed
grilled salmon
grilled tomato
grilled vegetable
grilling
grissini
grit
ground
ground lamb
ground pork
ground turkey
grunkohl
gruyere
guac
guacamole
guava
guinness
guinness pie steak
gulasch
gulaschsuppe
gum
gum wine
gumbo
gummibarchen
gummy
gummy sweet
gurke
gurkensalat
gyoza
gyro
haagen
hackbraten
hackfleisch
haddock
haddock smoked
haferbrei
haferflocken
haferflocken milch
hafermilch
haggi
hahnchenbrust
hahnchenschnitzel
hake
halibut
halloumi
halloumi salad
halloumi wrap
halva
ham
ham hock
ham honey roast
ham lean
ham mushroom pizza
ham mustard sandwich
ham omelette
ham panini
ham parma
ham pea soup
ham pineapple pizza
ham pizza
ham roast
ham roll
ham salad
ham salad sandwich
ham sandwich
ham serrano
ham sliced
ham thin wafer
ham toasty
ham turkey
ham wrap
hanuta
hard lemonade
hard pretzel
hard seltzer
haribo
haricot
harp
hash
hawaii
hawaii pizza
hawaii toast
hawaiian
hawaiian pizza
haxe
hazelnut
hazelnut latte
hazelnut spread
heart
heart hemp
heavy
hefeweizen
hefezopf
heidelbeeren
heineken
heisse
heisse schokolade
helle
hemp
hemp seed
hendl
herb
herb quark
herb tea
herbal
herbal tea
hero
herring
herring pickled
herring roll
herring smoked
hershey
himbeeren
hoagy
hobnob
hock
hog
hog roast roll
hoisin
hoisin sauce
hole
hole toad
hollandaise
hollandaise sauce
honey
honey peanut roast
honey porridge
honey sandwich
honey yoghurt
honeycomb
honeydew
honeydew melon
honig
hoop
hoop hula
hoop spaghetti
horlick
hornchen
horseradish
horseradish sauce
hot lemon water
hot sauce
hot soup sour
hot water
hot wing
hotcake
hotpot
hotpot lancashire
house
house salad
hp
hp sauce
huel
huevo
huevo ranchero
hugo
huhnerfrikassee
huhnersuppe
hula
humbug
hummus
hummus pepper red
hummus sandwich
hummus wrap
hunter
hunter stew
huttenkase
ice
ice lolly
ice pop
ice tea
ice water
iceberg
iced latte
iced tea
iced water
icelandic
icelandic yoghurt
icing
idli
imperial
imperial mint
impossible
innocent
innocent smoothy
instant noodle
instant oatmeal
instant porridge pot
instant ramen
instant soup
ipa
irish stew
irn
island
isotonic
italian sausage
italian sub
j
j pb
jack
jack monterey
jacket
jacket mayonnaise potato tuna
jacket potato
jacket potato tuna
jackfruit
jaffa
jagermeister
jagerschnitzel
jalapeno
jalfrezi
jalfrezi lamb
jalfrezi vegetable
jam
jam poly roly
jam raspberry
jam sandwich
jam sponge
jam strawberry
jam tart
jam toast
jamaican
jamaican patty
jambalaya
jambon
jameson
jammy
jarlsberg
jasmine
jasmine rice
jasmine tea
jd
jell
jell o
jelly
jelly sweet
jerk
jerky
jerry
jicama
jim
jim slim
joe
joe sloppy
john
john smith
joint
jollof
jollof rice
josh
josh lamb rogan
josh rogan
juice
juice lemon
juice lime
juice mango
juice multivitamin
juice orange
juice pineapple
juice pomegranate
juice tomato
juice tropical
juice vegetable
k
k special
kabano
kabeljau
kaffee
kaffee milch
kaffee schwarzer
kaiser
kaiser roll
kaiserschmarrn
kakao
kaki
kalamata
kalamata olive
kale
kale salad
kale smoothy
karotte
karotten
kartoffel
kartoffelbrei
kartoffeln
kartoffelpuffer
kartoffelpuree
kartoffelsalat
kartoffelsuppe
kasebrot
kasebrotchen
kasebrote
kasekuchen
kasespatzle
kasestange
kasha
kassler
kat
kat kit
katsu
kaugummi
kebab
kebab lamb
kebab mixed
kebab seekh
kebab shish
kebab wrap
kedgeree
keema
keema naan
kefir
kek
kekse
kerrygold
ketchup
ketchup tomato
kettle
key
key lime pie
kfc
kidney
kidney pie steak
kidney pudding steak
kielbasa
kiev
kimchi
kind
kinder
king
king prawn
kipper
kirschtorte
kirschtorte schwarzwalder
kit
kitkat
kiwi
klopse
klopse konigsberger
klosse
knackebrot
knackwurst
knodel
knopper
knot
knuckle
knuckle pork
kofta
kofte
kohl
kohlrabi
kohlroulade
koka
koka noodle
kolsch
kombucha
kondensmilch
konfiture
konigsberger
kopparberg
korma
korma lamb
korma prawn
korma vegetable
korn
kornerbrot
kornerbrotchen
kotelett
kottbullar
kp
kp nut
krakauer
krapfen
krauterquark
krautertee
krautsalat
krave
kreme
kreme krispy
krispy
krispy rice
krispy rice square
kroketten
kronenbourg
kuchen
kung
kurbi
kurbissuppe
kyiv
lach
lady
lady pink
lager
lager shandy
lahmacun
lait
lakritz
laksa
lamb
lamb leg
lamb madra
lamb mince
lamb roast
lamb samosa
lamb shank
lamb skewer
lamb stew
lamb tagine
lamb vindaloo
lancashire
larabar
lard
lardon
large macaroni
large macaroni mcdonald
large macaroni meal
lasagne
lasagne spinach
lasagne vegetable
lasagne vegetarian
lassi
lassi mango
lassi salted
latke
latte
latte macchiato
latte matcha
latte milk oat
latte milk plant
latte milk skimmed
latte milk soya
latte oat
latte pumpkin spice
latte skinny
latte soya
latte syrup
latte turmeric
latte vanilla
laugenbrezel
laugenbrotchen
laugenstange
laughing
lay
leaf
leaf mixed
leaf salad
leaf stuffed vine
lean mince
lean mince raw
leather
leber
leberka
leberkase
leberkase roll
leberkassemmel
leberwurst
leberwurstbrot
lebkuchen
leek
leek potato soup
leerdammer
leg
leicester
leicester red
leitungswasser
lemon
lemon lime soda
lemon meringue pie
lemon tart
lemon tea
lemon water
lemonade
lemonade red
lemonade still
lemonade vodka
lentil
lentil red
lentil salad
lentil soup
lentil stew
lettuce
lettuce wrap
light margarine
light mayonnaise
light milk
light muller
light philadelphia
light plain yoghurt
light quark
light spread
light yoghurt
lilt
lime
lime water
limo
limonade
limoncello
lincolnshire
lincolnshire sausage
linda
linda mccartney sausage
lindor
lindt
linguine
linguine prawn
link
link sausage
linseed
linsen
linseneintopf
linsensuppe
lion
liqueur
liquor
liquorice
liver
liver onion
liver pate
liver sausage
liverwurst
lo
lo mein
loaded
loaded nacho
loaded potato skin
lobster
loin
loin pork
lollipop
lolly
long
loop
lorne
lorne sausage
lorraine
lorraine quiche
lover
lover meat pizza
lox
lozenge
lucozade
lucozade orange
lucozade sport
lunch ploughman
lunch sunday
luncheon
luncheon meat
lurpak
luxury
lychee
lyoner
m
m ms
m ms peanut
macadamia
macadamia nut
macaron
macaroni
macaroni salad
macaroon
macchiato
mackerel
mackerel salad
mackerel smoked
madeira
madra
madra prawn
madri
magerquark
magner
magnum
mai
maki
malbec
malt
malt single
malt vinegar
malted
malteser
man
manchego
mandarin
mandarin orange
mandarine
mandarinen
mangetout
mango
mango nectar
mango smoothy
manner
maoam
maple
maple pancake syrup
maple syrup
mar
marble
margarine
margarita
margarita pizza
marge
margherita
margherita pizza
marinara
marinara meatball
marinara meatball sub
marinara meatball subway
marinara pasta
marinara sauce
marmalade
marmalade sandwich
marmalade toast
marmelade
marmeladenbrot
marmite
marmite toast
marmorkuchen
marrow
marrowfat
marrowfat pea
marshmallow
marshmallow teacake
martini
mary
mary rose sauce
marzipan
masala
masala tikka
mascarpone
mashed
mashed pie
mashed potato
mashed potato sweet
mashed sausage
massaman
matcha
mate
mate soda
matje
matzo
maultaschen
max
max pepsi
max strammer
mayonnaise
mayonnaise prawn sandwich
mayonnaise sandwich tuna
mayonnaise tuna
mccartney
mcchicken
mcchicken sandwich
mccoy
mccrispy
mcdonald meal
mcflurry
mcmuffin
mcmuffin sausage
mcnugget
mct
mct oil
meal microwave
meal ready
meal replacement shake
meal whopper
meat
meat pasty
meat pasty potato
meat pie
meat pie potato
meat pizza vegetable
meat samosa
meat sauce
meat sauce spaghetti
meat stick
meatball
meatball pasta
meatball sauce
meatball sauce tomato
meatball spaghetti
meatball sub
meatball swedish
meatball turkey
meatloaf
meatloaf vegetarian
medallion
medallion pork
mediterranean
mediterranean vegetable
medjool
mein
melba
melba toast
melon
melt
melt panini tuna
melt toasty tuna
melt tuna
menemen
mento
merguez
meringue
merlot
mess
mettbrotchen
mettwurst
mexican
mexican rice
mezze
mezzo
mezzo mix
mi
microgreen
microwave popcorn
midget
miguel
miguel san
milch
milch tee
milchkaffee
milchrei
milk
milk muesli
milk nut
milk oat
milk oat porridge
milk oatmeal
milk porridge
milk porridge semi skimmed
milk porridge skimmed
milk porridge soya
milk porridge whole
milk protein shake
milk rice
milk roll
milk semi
milk semi skimmed
milk skimmed
milk soya
milk strawberry
milk sugar tea
milk sweet tea
milk tea
milk tray
milk weetabix
milk whole
milka
milkshake
milkshake strawberry
milkshake vanilla
milky tea
milky way
milkybar
millet
millionaire
millionaire shortbread
mince
mince onion pie
mince pasta
mince pie
mince pork
mince pork roll
mince potato
mince quorn
mince raw turkey
mince savoury
mince soya
mince turkey
mince vegetarian
mineral
mineral water
mineralwasser
minestrone
minestrone soup
mini roll
mini wheat
minstrel
mint
mint polo
mint sauce
mint tea
minute
minute steak
miracle
miracle whip
mischbrot
miso
miso soup
miwadi
mix
mix pick
mix trail
mixed nut
mixed salad
mixed seed
mixed tapa
mixed vegetable
mixer
mixer spirit
mocha
mohre
mohren
mojito
momo
monkey
monkey nut
monsieur
monster
monster munch
monster ultra
monster white
monster zero
monterey
moretti
morning roll
moro
mortadella
moule
mountain
moussaka
mousse
mozzarella
mozzarella panini tomato
mozzarella salad tomato
mozzarella stick
mr
mr whippy
ms
muesli
muesli yoghurt
muffin
muffin sausage
mulled
mulled wine
muller rice
mullerlight
mullermilch
multigrain
multivitamin
munch
munchy
murphy
mushroom
mushroom omelette
mushroom pasta
mushroom pizza
mushroom rice
mushroom risotto
mushroom sauce
mushroom sauteed
mushroom soup
mushroom stuffed
mushy
mushy pea
musliriegel
mussel
mustard
mustard wholemeal
mutton
mycoprotein
mycoprotein piece
naan
naan peshwari
nacho
nak
nak nik
nakd
nando
napoli
napoli spaghetti
nasi
nata
nata pastel
natural yoghurt
nature
nature valley
naturjoghurt
nectar
nectarine
neep
negroni
nescafe
nespresso
nesquik
new
new potato
newton
nib
nicoise
nicoise salade
nigiri
nik
noir
noir pinot
noodle
noodle pot
noodle ramen soup
noodle rice
noodle singapore
noodle soba
noodle soup
noodle soup vietnamese
noodle super
noodle thai
nori
nori roll
nori roll sushi
nougat
nudelauflauf
nudeln
nudeln tomatensosse
nudelsalat
nudelsuppe
nugget
nugget quorn
nugget vegan
nugget vegetarian
nurnberger
nusse
nussecke
nusshornchen
nussschnecke
nut
nut pecan
nut pine
nut pistachio
nut raisin
nut roast
nut salted
nutella
nutella sandwich
nutella toast
nutri
nutritional
nutritional yeast
o
o saft
oasi
oat
oat overnight
oat porridge
oat rolled
oat simple so
oat slice
oatcake
oatibix
oatly
oatmeal
obstkuchen
obstsalat
octopus
ofenkartoffel
oil
oil olive
oil rapeseed
oil sardine
oil sesame
oil sunflower
oil vegetable
oil vinegar
oj
okra
old
olive
olive paste
olive spread
omega
omelette
omelette plain
omelette potato
omelette spanish
omelette spinach
omelette vegetable
onion
onion pickled
onion pie steak
onion raw
onion red
onion ring
onion sage stuffing
onion salad tomato
onion soup
onion spring
oolong
open
orange
orange soda
orange squash
orange tango
orange vodka
orangeade
orangen
orangensaft
orangina
orchard
orchard thieve
oreo
original werther
orzo
out time
ouzo
ovaltine
over
overnight
oxtail
oxtail soup
oyster
paczek
pad
pad thai
padano
paella
pain
pain raisin
pak
pakora
pakora vegetable
palak
palak paneer
pale
pan sliced
pancake
pancake potato
pancake protein
pancake scotch
pancake syrup
pancake thin
pancetta
paneer
paneer saag
paneer tikka
panettone
pangasius
panini
panini tuna
panko
panna
pao
papaya
paper
paper rice roll
paprika
paratha
parfait
parkin
parma
parmesan
parmigiana
parmo
parsley
parsley sauce
parsnip
parsnip soup
pasanda
passata
passion
pasta
pasta pesto
pasta primavera
pasta ragu
pasta salad
pasta salad tuna
pasta salmon
pasta sauce
pasta sauce tomato
pasta sausage
pasta seafood
pasta tomato
pasta tuna
pasta uncooked
pasta vegetable
pasta wholemeal
paste
paste sesame
paste tomato
pastel
pastille
pastrami
pastrami sandwich
pastry
pastry puff
pastry shortcrust
pastry toaster
pasty
pasty steak
pasty vegetable
patata
pate
pathia
patty
patty sausage
pavlova
pawpaw
pb
pbj
pea
pea snap sugar
pea snow
pea soup
pea soup split
pea wasabi
peach
peach yoghurt
peanut
peanut salted
peanut sauce
peanut unsalted
pear
pear prickly
pearl
pease
pease pudding
pecan
pecan pie
pecan plait
pecorino
peeler
peking
pellkartoffeln
pelmeni
penguin
penne
peperami
pepita
pepper
pepper red
pepper red roast soup
pepper roast
pepper salt
pepper sauce
pepper stuffed
pepper sweet
pepper yellow
peppercorn
peppercorn sauce
peppermint
peppermint tea
pepperoni
pepperoni pizza
pepsi
percy
percy pig
peri
peri peri sauce
peroni
persimmon
peshwari
pesto
petit
petit poi
pfannkuchen
pfefferminztee
pfirsich
pg
pg tip
philadelphia
philly
pho
piccalilli
pick
pickle
pickled
pickled vegetable
picnic
pico
pide
pie
pie pork
pie pumpkin
pie rhubarb
pie scotch
pie shepherd
pie steak
piece quorn
pierogi
pig
pikelet
pil
pilaf
pilau
pilau rice
pilchard
pilsner
pilze
pimm
pina
pine
pineapple
pink
pinot
pint
pinto
piri
pistachio
pitaya
pitta
pizza
pizza prosciutto
pizza salami
pizza sausage
pizza spinach
pizza supreme
pizza tonno
pizza tuna
pizza turkish
pizza vegetable
pizza vegetarian
plaice
plain popcorn
plain yoghurt
plait
plant
plantain
platter
platzchen
ploughman
ploughman sandwich
plov
plum
plum tomato
plunder
poached salmon
poi
poke
polenta
polish
polish sausage
pollo
pollock
polo
polony
poly
pomegranate
pomegranate seed
pomme
pomme schnitzel
pomodoro
pomodoro spaghetti
pop
pop tart
popchip
popcorn
popcorn salted
popcorn sweet
popcorn toffee
popover
poppadom
popped
popsicle
pork
pork pulled
pork pulled sandwich
pork raw
pork rib
pork rind
pork roast
pork roll
pork sandwich
pork sausage
pork schnitzel
pork scratching
pork sour sweet
pork steak
pork tenderloin
porridge
porridge pot
porridge syrup
porridge water
port
porter
portobello
pot roast
potato
potato raw
potato raw sweet
potato ring
potato roast
potato salad
potato saute
potato scalloped
potato scone
potato soup
potato soup sweet
potato sweet
potato sweet wedge
potato waffle
potato wedge
potsticker
pound
pounder
pouring
poutine
powder
powder protein
powerade
praline
prawn
prawn raw
prawn salad
prawn sandwich
prawn soup
prawn taco
prawn tempura
prawn toast
preserve
pretzel
pretzel roll
pretzel soft
pretzel stick
prickly
primavera
pringle
prinzenrolle
probiotic
processed
profiterole
prosciutto
prosecco
protein
protein shake
protein shake water
protein shake whey
protein smoothy
protein whey
protein yoghurt
provolone
prune
pud
pud yorkshire
pudding
pudding rice
pudding semolina
pudding sponge
pudding steak
pudding steamed
pudding sticky toffee
pudding vanilla
pudding white
pudding yorkshire
puff
puff sugar
puffed
puffed rice
pulled
pumpernickel
pumpkin
pumpkin seed
pumpkin soup
punch
pupusa
puree
puree tomato
pute
putenbrust
putenschnitzel
quality
quality street
quark
quattro
quaver
quesadilla
queso
quest
quiche
quiche spinach
quiche vegetable
quinoa
quinoa salad
quorn
quorn sausage
rabbit
rack
rack rib
raclette
radicchio
radish
radler
ragu
rahmsosse
rahmspinat
raider
raider space
raisin
raisin yoghurt
raita
raki
ramen
ranch
ranchero
rapeseed
rarebit
rarebit welsh
rasher
rasher streaky
raspberry
raspberry yoghurt
ratatouille
raucherlach
ravioli
raw salmon
raw spinach
raw steak
raw turkey
raw vegetable
real
red sauce
red wine
redbush
redbush tea
redcurrant
reese
refried
reibekuchen
reiswaffel
relentless
relish
relish tomato
remoulade
rendang
replacement
reuben
rhubarb
rhubarb stewed
rhubarb tart
rib
rib short
rib spare
riband
ribena
ribeye
ribeye steak
rice
rice salad
rice salmon
rice salmon vegetable
rice savoury
rice seafood
rice spanish
rice steamed
rice sticky
rice uncooked
rice white
rice wholemeal
rice wild
rice wine
rice yellow
rich
rich tea
richmond
richmond sausage
ricotta
riesling
rigatoni
rind
rinderbraten
rinderroulade
ring
rioja
ripple
risotto
risotto vegetable
rissole
ristretto
ritter
ritter sport
ritz
road
road rocky
roast root vegetable
roast sunday
roast tomato
roast turkey
roast vegetable
roasty
robinson
rocher
rock
rocket
rocket salad
rockshore
rockstar
rocky
rogan
roggenbrot
roll
roll salami
roll sausage
roll sausage square
roll sausage vegan
roll schnitzel
roll seeded
roll soft
roll spring
roll spring vegetable
roll summer
roll sushi
roll swiss
roll tuna
roll wholemeal
rolled
rollmop
roly
romaine
rooibo
root
roquefort
rose
rose wine
rosinenbrot
rosinenbrotchen
rostbratwurst
rosti
rote
roti
rotissery
rotkohl
rotwein
roulade
royale
rubicon
rucola
ruhrei
ruhreier
rum
rump
rump steak
runner
rusk
rutabaga
rxbar
rye
ryvita
saag
sachertorte
saft
sage
sahne
saithe
sake
salad
salad salmon
salad sandwich
salad sausage
salad seafood
salad side
salad spinach
salad steak
salad taco
salad tomato
salad tuna
salad turkey
salad waldorf
salade
salami
salami sandwich
salami stick
salamibrot
salamibrotchen
salat
salmon
salmon sandwich
salmon sandwich smoked
salmon smoked
salmon sushi
salsa
salsiccia
salt
salt sea
salt vinegar
saltine
salzkartoffeln
salzstangen
sambuca
samosa
samosa vegetable
san
sandwich
sandwich sausage
sandwich steak
sandwich submarine
sandwich sweetcorn tuna
sandwich tayto
sandwich toasted
sandwich tuna
sandwich turkey
sandwich vegan
sandwich vegetable
sandwich vietnamese
sangria
sardine
sardine sauce tomato
sarma
sashimi
satay
satay sauce
satsuma
sauce
sauce sour sweet
sauce soya
sauce steak
sauce tartar
sauce tartare
sauce teriyaki
sauce toffee
sauce tomato
sauce white
sauce worcestershire
sauerbraten
sauerkraut
sausage
sausage smoked
sausage square
sausage stew
sausage supper
sausage turkey
sausage vegan
sausage vegetable
sausage vegetarian
sausage white
sauteed vegetable
sauvignon
saveloy
savoury
savoy
scallion
scallop
scalloped
scampi
schinkenbrot
schinkenbrotchen
schmalz
schmand
schnapp
schnitzel
schnitzel vegetarian
schnitzel wiener
schnitzelbrotchen
schokocroissant
schokokuchen
schokokuss
schokolade
schokopudding
schokoriegel
schorle
schrippe
schupfnudeln
schwarzbrot
schwarzer
schwarzer tee
schwarzwalder
schweinebraten
schweineschnitzel
schweinshaxe
scone
scotch
scouse
scramble
scramble tofu
scrambled
scratching
sea
seafood
seafood stick
seaweed
see
seed
seed sesame
seed sunflower
seeded toast
seekh
seelach
seitan
sekt
select
seltzer
semi
semi skimmed
semmelknodel
semmeln
semolina
sencha
senf
sensation
serrano
serve
serve soft
sesame
sesame snap
sesame toast
shake
shake whey
shakshuka
shallot
shandy
shank
sharon
shashlik
shawarma
sheep
shell
shell taco
shepherd
sherbet
sherry
shiraz
shish
shoot
short
shortbread
shortcrust
shredded wheat
shreddy
side sunny up
simit
simple
sin
singapore
single
sirloin
sirloin steak
skewer
skimmed
skin
skink
skip
skittle
skyr
slaw
slice steak
slice vanilla
sliced turkey
slim
slimfast
slimline tonic
sloppy
slushy
smarty
smashed
smith
smithwick
smoky
smoothy
smoothy spinach
smoothy strawberry
smoothy vegetable
smoothy yoghurt
snap
snicker
snow
soba
soda
soda vodka
soda water
soft taco
softmint
soldier
sole
solero
solyanka
sorbet
soreen
sosse
soup
soup tomato
soup tomato yum
soup vegetable
soup wonton
sour
sourdough
sourdough toast
soured
southern
souvlaki
soya
soya yoghurt
space
spaghetti
spaghetti wholemeal
spam
spanakopita
spanish
spare
spargel
sparkling water
sparkling wine
spatzle
special
special toasted
speck
spekulatius
spelt
spezi
spice
spiegelei
spiegeleier
spinach
spinach wilted
spinat
spirit
splenda
split
sponge
sponge syrup
sponge treacle
sponge victoria
sport
spotted
spray
spread
spring
spring tuna water
spring water
sprite
sprite zero
spritz
spritzer
spritzer wine
sprout
sprudel
squash
squeak
squid
squirty
sriracha
stacked
starbar
starburst
starmix
steak
steak striploin
steak tuna
steak turkey
steamed vegetable
steel
stella
stevia
stew
stew vegetable
stick vegetable
sticky
still water
stille
stille wasser
stilton
stir
stock
stollen
stotty
stout
stovy
strammer
straw
straw vegetable
strawberry
strawberry tart
strawberry yoghurt
streaky
street
streuselkuchen
string
strip
striploin
stroganoff
strongbow
stroopwafel
strudel
studentenfutter
stuffed
stuffing
stulle
sub
sub tuna
sub turkey
submarine
subway
sucuk
suet
suey
sugar
sugar tea
sugar white
sugary
sultana
sum
summer
sun
sundae
sunflower
sunny
super
suppe
supreme
surimi
sushi
sushi tuna
sussstoff
swede
swedish
sweet
sweet tea
sweetcorn
sweetcorn tuna
sweetener
swirl
swiss
swordfish
syrup
szechuan
t
tabasco
tabbouleh
tabouli
tac
tac tic
taco
tagine
tagine vegetable
tagliatelle
tahini
tamale
tamari
tandoori
tangerine
tangfastic
tango
tap
tap water
tapa
tapenade
tarka
tart
tart treacle
tart vegetable
tartar
tartare
tarte
tater
tater tot
tayto
tea
tea turkish
tea white
tea yorkshire
teacake
teacake toasted
teacake tunnock
tee
teewurst
teilchen
tempeh
tempura
tempura vegetable
tender
tenderloin
tenderstem
tennent
tequila
teriyaki
thatcher
thieve
thigh
thin wheat
thousand
thunfisch
tic
tiffin
tiger
tikka
tilapia
time
tip
tiramisu
toad
toast
toast white
toast wholemeal
toastbrot
toaster
toasty
toasty tuna
toblerone
toffee
tofu
tomate
tomaten
tomatensalat
tomatensosse
tomatensuppe
tomato
tonic
tonic vodka
tonic water
tonno
torte
tortellini
tortilla
tortilla wrap
tostada
tot
tracker
trail
trauben
tray
traybake
treacle
triangle
trifle
triscuit
tropical
tropicana
trout
truffle
tso
tuc
tuna
tuna wrap
turkey
turkey wrap
turkish
turmeric
turnip
turnover
tv
twarog
twiglet
twinky
twirl
twist
twister
twix
tzatziki
udon
ulster
ultra
uncooked
up
v
valley
vanilla
vanilla yoghurt
vanillesosse
vareniki
veal
vegan wrap
vegan yoghurt
vegemite
vegetable
vegetable wrap
velvet
venison
vermicelli
vermouth
victoria
vietnamese
vimto
vin
vinaigrette
vindaloo
vine
vinegar
virgin
vitamin
vitamin water
vodka
vollkornbrot
vollkornbrotchen
vollmilch
volvic
wackelpudding
wafer
waffel
waffle
wagon
wagon wheel
wakame
waldorf
walker
walnut
wasabi
wasser
water
watercress
watermelon
weckle
wedge
weetabix
weeto
wein
weinschorle
weintrauben
weissbier
weissbrot
weisswein
weisswurst
weisswurste
weizen
weizenbier
wellington
welsh
wensleydale
werther
wheat
wheaten
wheel
whey
whip
whipped
whipping
whippy
whisky
white wine
whitener
whiting
wholemeal wrap
whopper
wiener
wiener wurstchen
wilted
windbeutel
wine
wing
wispa
wkd
wonton
worcestershire
wotsit
wrap
wrapped
wurst
wurstbrot
wurstbrote
wurstchen
wurstsalat
wurstsemmel
yakisoba
yakitori
yakult
yam
yazoo
yeast
yfood
yoghurt
yolk
yorkshire
yorky
yuca
yufka
yum
yum yum
zimtschnecke
zinger
ziti
zoodle
zucker
zwieback
zwiebel
zwiebelkuchen
zwiebeln

2j:10
an:012 an:120
lp:021
lu:02+1
c5:01
m1:021
lu:01
a2:0+0
9:2+0+0
c5:012
c5:01
7:1+02
ft:01
9o:2,01 9o:012
1e:102
9l:01
ag:10
mh:2,01 mh:012
cx:012
cx:01
1n:01
ub:021
uu:10
1d:10
ub:021
ti:0
ti:01
ti:021
ti:01
2j:1,0 2j:01
2j:01
2j:01
d0:12,0 d0:012
as:01
8v:2,1,0
8v:01
an:12,0 an:012
9n:01
al:01
g0:1,0 g0:01
g0:01
9l:01
8q:01
5:10
n:10
1z:021
va:12,0 va:012
1m:01 1m:10
1g:01
1z:21,0 1z:021
1p:021
3:12,0 3:012
1g:1,0 1g:01
kp:1+02
nt:102
vs:201
hu
hu:01
28:0
ai:0
xq:0
mz
mz:01
uf:0
wb
wb:01
vt
vt:201
es
es:01
wl:0
81:021
vp:1,02 vp:021
37:0
2e:0
1p:120
1u:10
2e:10
le:2+01
2e:10
6o:0
o0
o1:10
o0:10
x6:01
2j
2j:01
i2:01
ii:021
v2
v2:10
4y:0
5k:01
gb:012
ur:120
a:1+02
rq:01
9q:01
4y:10
4y:01
4y:10
j:01
j:1+02
9q:01
hn:2+01
9q:01,2 9q:201
q9
q9:10
q5:01
q9:10
hw:0
vt:01
as:0
2e:0
2z:0
h9
h9:1,0 h9:01
bj:01
ic:01
5:0
6:0+1
6:10
2d:0
fe:0
s8
s8:01
ow:0
35
35:01
38:0
sh:0
4i:0
12:0
13:0
3a:0
rx:0
rw:0
2l:0
38:0
sh:01
2l:01
xq:012
4t:01 t1:01
t1:01
4t:02,1 4t:102
38:10
12:01
sv:01
4i:01
38:0,1 38:10
38:10
4t:01
4i:01
13:01
4i:10
rx:01
sv:01
rw:01
13:0
3u:0 4o:0
rr:01
4o:0,1 4o:10
pq:0
rl:0
gl
gl:01
nx
nx:10
p7
p7:012
7h:0
7h:01
2d
2d:10
6n:0
r0
r0:1,0 r0:01
74:0
nh:01
n:0
73:0
xh:01
pk:01
ec:0
4e:0
9a:01
4e:10
ge:10+2
ge:01 ge:0+1
29:0
xh
xh:01
5x:01
67:01
uw:10
7u:01
69:01
5s:01
bm:0
2w:0
32:0+1
dw
dw:1,0 dw:01
dw:201
eu:0
dv:0 dw:0
kr:01
jy:01
k1:0+21
k3:2+01
jy:01
k1:0+21
dr:10
ls:01
ou:0+1
dw:10
ld:0+12
ls:01
jl:1+02
jy:01
k1:0+21
vc:201
dv:10
ik:0+1
il:0+12
il:0+12
k1:0+12
k2:30+12
k1:0+12
k2:30+12
dr:01
n9:1+02
jp:01+32
dw:01
il:01
bw:01
dw:10 dw:01
dv:120
jy:01
k3:2+01
jy:01
k3:2+01
dv:0,1 dv:10
co:10
80:01
nt:01
m2:10
gs:0 gt:0
gu:0+21
kz:3+210
vm:01
gt:0,1+2 gt:1+20
gs:10
kz:10
kz:210
gs:10
gp:0
ku:120
kr:10
k2:10
kq:10
kq:10
kq:2+10
kt:10
ks:10
kq:10
h2:10
kq:10
kr:10
kv:10
30:0
la
lc:2+10
pj:10
l9:1+20
lb:10
o1:120
o5:10
o2:210
86:10
la:10
pj:10
8c:01
pn:03+2+1
pm:02+1
gf:01+2
pl:02+1
c3:01
81:201
vd:1,0 vd:01
c1:01
ek:01
po:02+31
hs:01
7w:01
po:01+2
em:01
o5:01
ss:0
ss:10
ss:01
ss:01
s7:0
h2
qn:10
up:120
h2:10
vx:10
uo:10
vx:10
pq:10
0:0
xr
xi:01
xr:1,0 xr:01
px:0
px:10
q2:10
q4:10
q5:10
7k
7k:01
39:0
se:01
se:01
4w:01
t0:012
23:01
sm:01
ie:01
k6:01
1j:01
39:0
39:0
dx:0
ok:0+1
ku
t0
t0:01
r1
r1:01
gn:0
k1:10
ki:10
k0:10
k1:2+10
kj:10
jz:10
vv:10
vu:10
uf:20,341 uf:34120
sk:10
ug:10
ug:210
vt:10 vu:10 vv:10
vu:10,2 vu:210
vv:10,32 vv:3210
vu:10
u9:10 uf:10 um:10
uk:120
um:10,23 um:2310
ul:120
uh:120
u4:120
vz:10
u4:10
tk:210
vx:10
2e:10
vz:10
vx:1+20
vy:10
vt:10
vy:10
vt:210
vw:10
ug:10
ug:10
vt:10
vx:10
vw:10
vt:10
vw:10
vy:10
vy:10
vt:10
ha
ha:01
ca:01
mf:012
vc:01
dm:01
wo:01
j8
j8:10
gn:0
gn:01
ka:10
k1:2+10
ha:0
n
n:01
f4:0
7o:0
nx:2+01
n4:2+01
iq:0
iq:01
f2
f2:10
ft
ft:01
s8:0
dz
eu:1+0
eu:1+0
dz:1+0
eu:2,031 eu:0312
cf:01
ml:02+1
ml:02+1
eu:01
eu:01
dz:1,0 dz:01
by:0
2f:0
8c:0 8d:0
qk:1+203
8e:10
qj:2+103
8h:120
nb:102
8g:10
65:10
lz:01
ra:1,0 ra:01
ra:0+21
8f:10
8f:10
pn:23+1+0
lc:3,0+12 lc:0+123
p6:01
uq:10
8n:01
65:10
64:10
8j:10
64:10
8f:10
8c:10
pm:12+0
v1:10
8d:10
lc:2+01
8f:10
8g:10
8d:10
8i:10
pu:1+0
64:10
9h:01
nb:01
66:10
7i:01
nb:01
64:10
gf:0+1
8f:10
uw
uw:10
x7:0
x4:0
2d:0
cu:0
ox:01
cu:10
nu:01
lp:01
r8:1,0 r8:01
ox:01
p4:01
qr:210
qh:012
cx:03,2,1
cw:02,1 cw:102 cx:102
d5:10
d5:10
os:102
l8:102
jt:102
vc:0+21
q3:01
d4:10
og:21,0 og:021 og:201
qk:021
x3:01
cw:10
cx:210
ox:0+12
d7:01
o7:01
cx:102 cz:102
cz:02,1,3
q3:01
cw:01 cx:01 cy:01 cz:01
cy:01,2 cy:201 cz:201
qh:01
d0:01
le:01
cs:10
cu:0,1 cu:10 d4:10
js:102
d4:10,2 d4:210
pd:01
95:01
d5:10
js:01
e0:1,0 e0:01
nj:0+21
cr:01
ox:01
p2:01
rc:1,0 rc:01
lf:01
2d:0 2e:0 2h:0 2i:0 2j:0
2h:10
2f:10
1u:10
2i:0,1 2i:10
1v:10
2h:0,1 2h:10
2g:10
2j:10
3j:0
78:0
78:0
1d:01
nl:01
8v:0
g4
g4:01
ki:01
ig
ru:01
ig:01
dk
6w:01
dk
dk:10
u8:0
u8:021
c0
th:0+1
c0
c0:10
c0
c0:10
b1:0
rz:0
3j:0 3g:0 3h:0 3i:0
3l:0+1
3j:10
4u:10
3j:0,1 3j:10
1i:01
ao:1+0
78
78:10
lz
lz:01
qc:0
qc:10
px:0
px:10
q2:10
q4:10
qs:0
sg:0
2d:0
eb:0
ph:0
d7:0
hs
hs:01
3d:0
3d:0
2d
2d:01
s8
s8:01
qa:0
qa:10
qa:10
qa:10
tz:0
tw:0
tq:0 h9:0
ty:10
u8:10
io:102
tw:10
h9:10
hk:1+0
ts:10
ty:120
u4:10
tx:10
tr:10
tz:10
ip:0+1
tq:120
tq:10
i4:20+1
tu:10
u4:10
tq:0,1 tq:10
tq:120
io:10
tv:10
u3:10
hf:10
i3:10
fa
fa:01
nn:0
nn:10
x3:0
m8:10
cd:10
bx:10
2e:0
1w:01
2k:01
gn:0
fy:01
5:1,0 5:01
8:01+2
8h:012
si:012
du:012
5:10
7q:1,0 7q:01
xw:01
ei:01
ei:0+21
n:1,0 n:01
3i:0
3n:0
17:01
1f:01
2n
2n:10
dy
dy:1+0
3g:0
dq
dq:10
ic:0
sp:0
3a
3a:01
ei:01
34
34:01
fw:0
jp:0
jp:01
ba
ba:01
xm:012
u4:01
3g:0
sm:1,0 sm:01
ie:1,0 ie:01
sw:01
ai:01
60:0
ei:0
kw:0
kw:10
hk
hk:10
w:0
2h:0
e4:0
64:0
5y:01
bn:1,0 bn:01
bn:201
94:012
bn:201
gi:01+2
7s:1,0 7s:01
iq:01
ux:1,0 ux:01
5m:01
6i
6i:01
ec:0
kk:01
nv:0
nv:10
nw:01
nv:10
q9
vr:01
q9:01
ux:0
nu
nu:01
ct:201
ug:0
lk:0
8g
nl:0
uw:10
0
0:01
nu:0
uk:0
ty:0
ty:10
ty:01
2u:01
ox
be:0
nu:0
9g:10
rb:10
rb:210
hv:01
p7:120
rb:10
3k:10
9g:10
r7:10
hu:10
qs:10
m2:2+10
mx:10
m2:10
mn:10
m2:10
85:0
ha:0
ha:10
38:0
6h:21,0 6h:021
jb
i2:01
i1:01
so:1,0 so:01
jb:10
i1:10
i1:10
2y:0
32:0+1
x2:0
x2:01
e2:0
x3:0
c5:0
7y:0
e2:0
kp:0+1
e2:0
7y
7y:10
56
56:01
ft:0 fu:0 fv:0 g0:0
fu:10
fz:210
fz:120
gn:01
g1:0+1
t3:0+12
g1:10
sc:01
g3:0+1
g4:0+12
se:10
fw:10
jg:1,023 jg:0231
gl:10
gp:10
gk:10
ha:10
h2:10
gz:120
fv:10
gq:10
g2:0+1
8u:10
ha:10
fv:10
gz:10
8u:10
gv:10
85:10
t3:01
se:10
ha:10
gm:01
fx:10
fv:0,1 fv:10
ft:10
fz:10
fw:10
fv:10
fw:10
gv:10
fz:10
ft:0,1 ft:10
fu:0,1 fu:10
hm:0
cf:1,0 cf:01
cf:012
eu:01
dp:01
eu:01
eu:01
fh:01
hi:0
u4:0
in:01
hv:01
ii:10
il:02+1
ii:10
ii:210
n:102
ii:10
ii:10
ii:120
ii:120
ii:10
ii:10
h3:01
im:01+2
k2:01
k1:01
dx:01
1j:01
in:01
ij:10
in:01
f2
f2:10
c3
c3:10 c4:10
c3:10,2 c3:210
c3:102
c4:10,2 c4:210
cp:10
cj:10
hn
hn:10
o:0
5:10
h6:0
h6:0
h6:0
h6:0
l8:0
b8:0
b8:01
jh:01
eq
eq:1+0
h5:0
h5:01
cv:0
ha
65
5z:0
ng:012
lj:01
ng:01
ng:0+21
5z:0
5z:0
ft:0
g2:0+1
nu:0
nu:10
n5:102
nj:10
nu:10
ow:0
g8:02+1
g8:102
ir:2,0,1
83:10
ix:01
ir:01
go:01
wn:01
w2:1,0 w2:01
g6:01
sp:0
sp:10
1t
1p:120
1t:10
nu:0
t9
t9:10
pw:0
6j
6j:01
ot
ot:0+1
w:01
uf
j9:0
j1:01
2d:0
2i:01
9g
2d:0
um
um:10
c9
c9:01
m3:0
o
o:01
d2:0
d2:0
qk:0
j7
9f:01
j7:01
1y
1y:10
32:2+10
9
9:01
2l:0
gn:0
gn:10
ru:10
rt:10
s3:10
rv:210
rv:10
gn:210
ru:10
r1:10
r1:10
ru:10
d0
d0:01
lk:0
lp:0 lq:0
lq:10 bj:01
lw:10 lx:10
lw:120
lx:10,2 lx:210
m0:0+1
lr:10
ly:10
m0:0+1
lz:10
lz:10
lv:012
lt:120
m0:01
lz:10
d0:01
lz:10
ly:10
xo:01
lx:10
lz:10
lz:10
lz:10
lw:10
b5:0
r8:0 r9:0 ra:0
r9:0,1 r9:10
ra:10
a6:0
5k:10
pz:01
a9:10
9:1+0
u0:201
ro:01
5j:120
ut:201
g8:12+0
g9:2+0+1
jx:20+13
a8:10
ga:2+0+1
5k:10
5j:10
jx:102
5j:210
gb:2+10 gb:102
h7:1+0
5k:10
5k:210
g7:1+0
g8:21+0
h7:0
g1:0
we:0
vn:01
g7:01
g8:021
ay:0
tq:0
2c:0
7e
ne:021
7e:01
hd
hd:1,0 hd:01
u9
u9:10
6z:01
6f:0 6g:0
6i:10
6f:0,1 6f:10
6g:0,1 6g:10
6h:10
pg:01
6f:10
nl:01
pg:10
6g:10
2m
2m:01
wf:0
ud:01
oz
oz:10
xf:0
u9:0
8x
8y:102
l1:102
xl:01
8x:01
e:01
e
e:01
l:01
34:0
cb
cb:01
s8:0
sa:10
s9:10
s9:120
sd:10
sg:10
sa:1+20
hh:10
fl:10
s3:10
sg:10
sb:210
rw:10
sl:10
ew:10
sd:10
sf:10
s8:10
u1:10
sb:10
sc:10
sc:10
sh:10
85:10
sc:10
s9:120
hh:10
s5:10
s8:0,1 s8:10
s8:210
s8:10
s5:10
fr:0
fr:01
r5
r5:01
tn:0
mj:0
b9:0
b9:01
t
t:01
dw
w3:0
uw:0
ux:10
4k:21,0 4k:021
9u:12,0 9u:012
4k:01
er:2,0+1 er:0+12
4j:1,0 4j:01
ep:1,0 ep:01
ob:1,0 ob:01
5u:1,0 5u:01
eq:1,0+2 eq:0+21
8f
o7:0
ac
ac:01
3y:0
xu:0
f:0
f:10
j:210
j:10
i:10
99:0
kf:01
1e
1e:01
6w:0
v3:0
t8:10
ts:01
k:01
k:01
vo:01
wd:01
sr:01
sr:01
sr:01
u4:01
6r
6r:01
ny:0
ny:10
ny:10
ny:10
1
1:01
2d:0
2d:0
p4
p4:120
p5:120+3
p6:120
dn:0
f8:0
5x:0 5y:0
5y:0,1 5y:10
nf:0+12
1c:01
5y:0+21
5y:0+21
5m:1+0
5x:0,1 5x:10
5y:10
nf:01
5x:01
og:0
og:01
og:01
51:0
qp:01
9q:01
51:01
8b:0
ox:0
oz:10
om:10
o2:10
p0:10
om:0
f7:0
60:0
pj:01
60:01
ng:01
2p:0
6c
6c:01
uo:0
76:0
75:0
1d:01
75:01
hv:0 hw:0 hy:0 hz:0 i1:0 i3:0
i7:10
i6:120
i8:01
hv:0+1
i0:10
mz:0
rn:0
u
u:01
u:10
u:01
h5:0
t
t:01
7v:0
2p:0
6z:0
q6
q6:01
h0:0
ow:0
6e:0
6e:10
2n:0
aw:0
aw:1,0 aw:01
hk:1+0
ax:10
aw:10
vk:10
jh:01
i8:0
i8:120
aw:0 ax:0 ay:0 az:0
b2:10
mp:1+0
mp:201 mp:2+01
bg:10
hk:0+1 vk:01
be:10 bf:10
bf:10,2 bf:210
vc:0+21
l0:01
l0:2+01
at:10
x5:01
k0:1+02
b7:10
li:01
pv:01
bb:10
98:102
aw:10
kb:10
kb:102
bc:10
ld:1+02
bw:1+02
ke:2,1+0 ke:1+02
ld:1+02
kj:1+02
jj:1+02
kc:31+02
kc:1+02
l4:1+02
aw:10
b3:210
pl:12+0
b2:10
ax:0,1 ax:10
o9:10 o9:1+0
bm:10
b5:10
gz:01
rj:1+0
bv:01
l9:0+12
l9:0+12
l9:0+12
jh:0+12
l9:0+12
vc:0+12
kb:0+12
g3:102
kf:01
b6:10
o9:01
l9:01
jo:0+12
l9:01
m9:01
m9:1,0+2 m9:0+21
bj:02,1 bj:102
vj:01
rg:1,0 rg:01
b1:10
ki:01
98:01
jh:012
jh:01
kb:201
jh:0+21
jr:2+01
x5:01
s5:01
b7:10
bj:01
be:10
oc:01
bk:01
kg:1+02
bl:01
lm:01
bl:10 bl:01
b0:10
gg:0+1
kb:01
kb:0+21
bk:01
lm:01
l4:01
lq:0
lr:10
sj:0
sj:10
kg
kg:10
bl:0
mp
mp:01
o9:01
vj:0
vk
vk:01
93
93:01
ru
3m:0
1l:01
17:01
sw:01
5s:01
ai:01
b2
59:0
6z:01
59:0,1 59:10
7j:10
bb:0
uz
uz:10
va
va:01
vu
uz:1,0 uz:01
5e
ht:01
5e:01
c3:0 cf:0 ch:0
l1:2103
qj:10
px:102
mn:0+1
qj:012
qh:012
jk:102
p3:0+12
n7:102
p3:10
cc:10
lw:102
l2:102
px:01
qu:021
qu:3201
qt:021 qt:201
q0:021
qu:021
qu:3201
py:01+2
qu:201
pz:021
cf:01
ch:10
px:01
of:01
of:21,0 of:021 of:201
cd:01
mv:01
mv:012
px:01
c8:01
r0:01
ri:01
cf:01
rf:01
c3:01
kt:012
ce:01
p3:01
cc:10
qg:012
cc:210
l2:2103
dp:012
qj:021
qr:120
ce:01
x3:01
c3:10
8z:102
ca:10
px:01
cb:10
px:021
qt:01
mv:01
mv:021
cg:01
q0:01
qp:120
cg:01
lg:0+12
c8:01
qq:10
ci:01
px:01
pz:021
jk:012
cd:01
cm:01
j2:0+132
lg:0+12
qh:01
n6:012
cd:01
e1:2,013 e1:0132
qq:10
qc:01
ke:01
pb:01
pb:01
o1:1+0 o1:01
o1:021
9e:012
px:01
qr:2+10
cb:110
lg:01
lg:021
c3:01
cb:110
mf:1,0 mf:01
cd:10
rh:1,0 rh:01
c7:02,1 c7:102
p7:0+1
qs:20+1
p7:0+1+2
pp:01
c5:10
c5:10,+2 c5:10+2
kt:01
c5:10
lw:01
px:01
8z:01
jk:012
l1:012
qb:01
jk:01
jl:0+21
jk:021
r2:01
e1:01
cf:01
ce:01
qr:10
mv:01
mv:01
r2:01
ch:01 lb:01
ch:0,1 ch:10
n5:01
ns:0+21
n5:0+21
qn:2+10
oz:01
ce:01
kx:1,0 kx:01
kx:021
kx:102
p3:01
qp:10
rd:1,0 rd:01
oz:01
q1:10
ce:01
c6:01 c7:01
q1:01
l1:012
p8:01
8q:10
p8:0+1
px:01
c5:10
c9:01
l1:01
8j:0
q6:01
vr:10
9h:01
p0:01
6p:0
p4:0 p6:0
vc:201
m5:01
rj:01
6y:01
p5:0+1
wp:01
wr:201
p4:10
p6:10
p6:0,1 p6:10
qn:01
7z:0 80:0
80:0,02 80:020
80:10
80:10
ud:10
tt:2,10 tt:102
sn:102
80:10
ml:1+0
vh:10
vc:31+20
mr:10
mr:0+12
mt:1+0
80:210
vi:0+1
vi:20+1
mx:12+0
or:1+0
oq:21+0
oq:2,1+0 oq:1+02
ml:1+0
7z:0,12, 7z:120
mq:0+1
vi:0+1
ml:1+0
vg:10
mx:12+0
vb:10
vh:10
81:10
vc:10
80:2+10
mo:1+0
vm:10
vg:10
vb:10
8a:210
ka:01
vi:0+1
80:0+1+2
ka:01
mm:1+0
pc:1+0
80:10
op:1+0
mp:10
vh:10
dy:0
rb
80
7o:0
rp
rp:10
u9:0 ub:0 uc:0 uo:0
tt:01
tf:21,0 tf:021
rp:01
ub:0,1 ub:10
ts:102
t6:01
ts:01
ts:201
sn:102
s1:1,0 s1:01
x:10
s3:01
u9:01
uv:021
uo:0,1 uo:10
ts:01
ua:01
ue:1+20
ue:10
ts:01
x:10 y:10
y:10,2 y:210
y:3210
tk:01
um:10
22:01 u9:0,1 u9:10
24:1,0 24:01
uu:01
t7:01
sn:1,0 sn:01
ue:0+1
uo:01
ur:01
ub:10
26:012
t6:01
us:01
uo:10
k5:021
wc:01
24:01
w8:01
gc:2+01
wc:01
rp:01
uc:0,1 uc:10
6i
6i:10
da
da:10
di:10
dh:210
5u:01
e8:0
e8:01
qh
qh:01
qh:201
qh:201
qi:201
nm:0
nm:10
nm:10
nm:10
6i
of
of:01
sd:01
eq
3x:10
eq:10
uj:210
uj:10
s2:0
x2:0
x2:10
x2:10
x2:210
gq:0
2l:0
2l:10
xq:1,0 xq:01
7o:0
xx:0
rt:01
rt:01
fo:0
a9
3c:0
vz
a1
a1:01
s6:3+2+01
1o
1o:01
6u
6u:10
u4
1n:01
21:01
1q:01
jq:01
1:01
hy
hy:10
gm:0
68:1+0
jz:10
96
96:01
t1:0
1l
1l:01
fo:0
34:0
vc:201
4k:10
fi:10
dy:01
4f
i7:01
x:0
wf:01
4f:0 5i:0
9u:01
qu:01
5i:0,1 5i:10
9t:021
5i:01
j:01
9u:01
ae:01
is:01
4:01
as:01
ek:0 el:0
ek:01
ek:1,2,0,
ew:01
ag:012
el:0,1 el:10
om:0
om:10
5:0 b:0 c:0
9:0+1 9z:01
9y:01 9:0+1
c:0,1 c:10
5:10
5:10
m:10
b:0,1 b:10
6:10+2
e:01
7:210
9y:01
6:0+1
a:0+21
a:0+21
a:0+21
7:0+1+2
6:10
l:01
8:0+1
7:20+1
d:10
6:10
9y:01
2y:0
1l:0
32:21+0
1m:10
33:2+10
33:2+10
33:2+10
32:1+0
32:1+0
32:1+0
32:1+0
32:1+0
1m:01
1l:0 1m:0
1m:0,1 1m:10
1m:01
1r:0+1
32:1+0
1m:01
36
36:10
b3:0
7v:0
ds:01
kw:2,01 kw:012
ow:012
9i:0
ez:0
wg
wg:01
6d
6d:01
4i
4i:10
b1:0
p4
9x
9x:01
ti
ti:210 tj:210
tj:210,3 tj:3210
6d:1,0 6d:01
ds:01
dc:12,0 dc:012
do:21,0 do:021
cm:21,0 cm:021
iz:1,0 iz:01
j0:21,0 j0:021
6r:01
iw:1,0 iw:01 ix:01
ix:1,2,0
iq:01 ir:01
iq:1,2,0
6a:1,0 6a:01
ac
ac:01
tt:0
th:0231
tu:10
tu:120
ty:10
tw:10
2d:0
2i:01
oz
oz:01
1f:0
1f:10
dq
7o:0
67:0
m6:01
hz:01
7m:01
vo:10
gx:01
h8:0
d5
ai
ai:10
tj:0
hz:0
i0:120
7r:0
l8
l8:01
vu:0
2d:0
jk
g:0
6m:0
34:0
t9
t9:10
bg
oi:01
ux
ux:01
ux:01
72:0
7m:01
72:01
72:0
j5:0
9f:01
ur
bk
bk:10
fj:0
fj:01
fj:01
fk:01
hc:0 hd:0 he:0
hc:10
vk:10
u6:10
r3:10
vs:10
hd:10
he:10
he:0,1 he:10
vq:0
2h
4r:0
3q:0 4r:0
4r:0,1 4r:10
14:01
x0:01
32:10
9z:0 a0:0 a1:0
vc:30+21
tx:10
xg:201
a1:0,1 a1:10
s0:01
uv:01
9m:102
a0:10
te:10 tf:10 tg:10 th:10
th:10,2 th:210
tl:102
tg:10,2 tg:210
tm:102
te:10,2 te:210
30:10
s6:2+1+0
9z:10
30:01
n8:012
o0:1+02
9z:10
s3:01
wk:10
x6:01
9z:0,1 9z:10
s3:01
n4:021
a4:10
a4:10
a3:10
a3:10
3l:1+0
s6:01
ia:01
a0:10
a0:0,1 a0:10
7v:01
6b:1,0 6b:01
9y
xk:01
o0:01
a5
uv:01
a5:01
if:0
6o:0
jn:1+02
vb:0 vc:0 vd:0 ve:0
k8:31,4,0,2,
k8:021
vc:0,1 vc:10
vd:10
vb:120
vb:1+20
k7:01
ve:0,1 ve:10
vb:10
ug:10
vg:10
hb:0
i6
cp:01
i6:10
ro:0
84
kc:01
84
84:10
rv
hl:0
5p:0
sg
t1:0
t1:10
t1:10
h4:0
ul:0
hy:01
i0:01
lo
lo:10
mh:201
mi:201
gm:01
5w:0
7r:10
9c:01
9b:2+01
jw:01
jm:2+01
2:01
nm
nm:01
dx
dx:01
3k:10
j2:01
sl:0
sl:120
o:0
nt:01
o:01
w7
w7:10
du
du:01
7z
7z:01
4l:0
px:0 q5:0
q4:10
q2:10
qu:10
qu:210
qt:10
q4:120
q2:10
q7:10
q3:10
q8:10
q5:210
q4:10
qu:10
qu:210
py:0+1
x8:01
ms:01
qu:10
q5:10
q5:10
ms:0
mt:01 mt:0+1
t5:0
s0:1,0 s0:01
s4:10
s4:01
s4:01
ds
hr:201
cf
da:10
34:0
u9
u9:01
bk:0
bk:01
q7:0
q7:10
q7:10
2u
2u:10
rr:0
rs:120
rr:01
rs:10
ub:10
4m:0 4n:0
4n:0,1 4n:10
86
86:01
ii
th
th:10
k8
k8:120
k8:10
k8:210
c:0
n:01
ug
ug:10
ds:01
cl:01
v9
v9:10
w2:0
5i
2d:0
s8:0
td:10
2s:01
bz
bz:01
1n
1n:10
px
t2
t2:10
1p:012
1z:021
1p:21,0 1p:021
1p:01
33:2+01
1p:01
1m:01
1p:01
1g:01
1p:012
al:01
tr:0
wm
wm:01
7r
7r:01
1f
1f:01
1f:1,0 1f:01
1f
1f:01
r0
r0:01
oh:10
of:2+10
og:210
og:210
of:10 og:10
of:120
gn:01
og:10
of:10
oh:10
xg:0
wl:10
xg:10
xf:10
cd
bn
bn:01
tx
tx:10
m4
m4:10
e3:102
n2:0
n2:0
m9:01
mu:0
mw:10
mu:01
mu:201
mu:10
dc:01
mw:01
mx:0
2e
px
vh:0
qe:0
ry
ry:0 rz:0 s0:0 s1:0
ry:0,1 ry:10
rz:0,1 rz:10
rz:10
ry:10
ry:10
xp
1s:01
4d
4d:01
xi:0 xp:0
xi:10
xn:120
xo:210
xj:10
xp:0,1 xp:10
xk:10
8w:1+0 xi:10
8w:21+0
xp:10
4q:1,0 4q:01
4v:01
4v:01,2 4v:201
4s:1,0 4s:01
4p:01
5v:2,10 5v:102
1l
3:10
1y:10 1z:10
1l:10 1p:10
1e:10
20:10
1e:10
2j:10
z:120
9p:10
28:10
25:10
1l:10
9r:10
20:10
28:10
28:01
5
aa:0
sb:10
ux
c8:0
hr:1,0 hr:01
iy:1,0 iy:01
4z:021
iv:1,0 iv:01
g5:01
om
cp:0
l1:102
cp:01
cp:10
cp:0,1 cp:10
qy:021
l1:01
jg:0 r0:0
r0:10
87:10
um:0
mw:0
n
n:01
n:012
u9
u9:01
bo
bo:120
3c:01
rw
s3:0
az:0
66:0
az:0
bn:0 bo:0 bp:0 bq:0 br:0
c0:01
bo:0,1 bo:10
qf:012
k0:102
gj:10+2
um:10
bz:01
jn:012
il:01
im:2+01
uq:10
bx:01
im:2+01
iz:01
bu:01
bq:0,1 bq:10
gi:10+2
br:0,1 br:10
k0:01 qy:01
k1:2+01
c0:01
94:01
jn:012
jn:01
k1:2+01
c2:10
bp:0,1 bp:10
gh:10+2
gh:0+1
bs:01
in:01
bt:01
10:0
gl
bn:0
bn:10
bn:0
bn:10
if:0
bz:0
nj:0
te:0
dl:0
m:0
v:0
vy:0
1f
3:0
b0:0
b0:0
ll:0
ri:0
6p:0
vz
20:10
1y:10
ii:10
h3:01
cp:0
ct:0
61:0
na:0
3f:0
ai:0
st:0
4z:0
dp:0
by
by:10
d:0
h:01
tc
tc:01
9w
9w:01
gs
0:0
ab:0
qv
qv:120
d:0
uy:021
ab:0321
xs
gd:1+20
xs:10
ct
ct:102
8h
am:0
d2:0
sl
rf:0
rf:10
8m:0
l5:01
l5:01
l5:01
1q:0
1q:01
1q:01
1p:01
85
85:10
fz:10
j8:0
34
34:10
65
tk:0
md:10
md:2,10 md:102
77:0
uo
uo:01
b7:0
lk:2+01
97:01
o0
i1
i1:1+0
48:0 4q:0
u2:01
u2:01
oa:01
ki:01 kj:01
ek:10
ly:021
dj:10
8r:10
em:10
cr:01
av
av:10
5
5:0
ts
ev:10
k9:102
tv:10
ek:0
ko:0
ev:0
ek:0 em:0 eu:0
eu:10
eu:01
ek:10
ag:01
oj:01
pa:0+1
el:10
ly:01
nm:01
ev:01
ml:01
re:1,0 re:01
eq:10
ek:10
ew:0
ew:10
1n:1,0 1n:01
1q:01
1:01
gv:0
uf:0
i0:10
i9:1+20
xt:10
uf
mk
mk:10
mk:0
t8:0
sq:0
g
j:2103
j:102
i:102
g:01
gv:0
22:01
3:01
5f
5f:01
5f:0
5f:10
ee:0
kl:0
d2:0
9k:0
ec:0
vj:0
a7:0
c0
f1:0
jd:0
gw:01
jd:10
gr:0
uv
pv
x9:3201
f5:0
si
3j:01
mh
mh:10
2d:0
av
av:10
a5
ss:0
e3:0
rt:0
m:0
m:0
vj:0
ua:0
7z:01
ni:012
gp:01
gl:01
3k:01
7o:1,0 7o:01
p3
70:1,0 70:01
qi:201
qi:01+2
6r:1,0 6r:01
6x:1,0 6x:01
4g:1,0 4g:01
qg:102
7y:1,0 7y:01
fh:01
qg:102
qf:01
qg:201
qf:201
gk:01
5o:2,10 5o:102
8o:1,0 8o:01
5t:01
22:0
d2:0
d2:0
be:0
7z
7z:10
op:10
bx:0
7m
7m:10
ua
av
i8
i8:01
i0
we:0
i0:0
tp:0
mi:1,0 mi:01
5m:01
tp:01
s:0
ai:0
qy:0
38:0 39:0 3a:0 3e:0 3b:0 3d:0
ao:12+0
uw:01
11:01 12:01
1a:201
3v:10
w0:01
5a:0+21
3k:10
5a:0+1
47:10
uw:01
sv:01
hp:1+0
3k:01
1e:01
av:01
w0:01
3k:01
s5:01
49:10
1e:01
1i:1,0 1i:01
w0:01
3j:10
st:01
s:01
ai:1,0 ai:01
7z:0
bc:10
7y:10
mp:10
7z:10
81:10
qk:120
8a:210
ql:120
7z:10
qj:10
qm:210
5o:210
mp:10
ii:10
ii:01
ij:201
81
v4:0
vy
ii:01
ii:01
mb
mb:10
iw:0
31:0+1
38:0
u9:0
uf:01
3y
3y:01
xd
xd:10
de:0
dr:0
dr:01
cq:0
xh
8j
61
61:01
8v:01
6u:0
cg:01
h2:01
wl:01
70:01
gz:01
ff:01
wl:01
ff:0
si:0
20:0
no:0
qi
qi:01
pf
pf:01
bn
td
te:0
6m
uw:10
6m:10
8v
8v:01
5m:0
n3:0
qr
jc
jc:10
e2:01
p2:0
7r:0
a9:0
7r:0
2x:0
32:0+1
33:0+1
33:0+12
31:0+1
6v:0
s:1+02
tz:01
1h:01
s:01
32:1+0
sf:0
tz:01
tz:0
j0:01
2m:01
2n:01
ry
2r:0
j4:0
9v
9v:01
q5
4u
pg:0
wa
hq:1+02 hq:021
wa:01
vk
cq:0
cq:0,1 cq:10
3p:0
qg
qg:10
ba:0
ay:0
ce:0
p1:0
nk:01
u6
9g
iq:102
vv:10
b6
b6:01
g6:01
38
38:01
hy:0
aq:01
aq:1+0
3e:0
3e:10
17:01
3e:10
41:0
15:01
2y:0
86
86:10
pj:10
fx:0
eo:0
x3:0
x3:10
ap:02+1
97:01
am:012
am:01 an:01
6d:0
1d:01
8k:01
8v:10
7p:1,0 7p:01
6s:01
61:01
6w:01
8v:01
1k:1,0 1k:01
6d:10
r:01
6d:01
l7:021
vy
n
ia:0
2n
2n:10
ii
ii:10
em:01
5t:1,0 5t:01
5n:01
bc
hi:0
ib:0
4y
dc:01
do:01
cm:01
6c:0
b1:0
xe:0
xe:0
4b:0
2f:0
le:2+01
p1:0
nk:0
va:0
uw:10
pt:0
uw:0
uw:0
uw:1,0 uw:01
5w:0
9c:0
r0:0
n0:0
th
d3:0
cw:0
ex:0 ey:0
ey:0,1 ey:10
hn:0
hr:0
hn:0+1
9p:0
ej:0
c3:0
cf:0
f0:0
f3:0
bc:0
98:01
l6:01
v8:0
ds:0 dt:0 oq:0
dl:01
ds:120
dt:0,1 dt:10
mc:0+12
ji:0+12
bw:01
ke:01
du:10
na:1+02
mc:2,0+1 mc:0+12
mc:01
dr:10
kj:01
93:01
ji:012
ji:01
du:10
ds:10
dt:210
kc:01
cl:10
l4:01
u4:0
37:01
vl:1,0 vl:01
33:01
uw:0
8f
2d:0
os
kc
mc:10
kc:10
mc
mc:01
dl:0
53:0
k:01
w8:01
5h
5h:10
a0
2g:0
h5:0
3g:0
2d:0
x
x:01
2d:0
5h
5h:01
c5:0
7o:0
au:1+0
s:01
s
s:01
uo:0
fa:0
fa:0,1 fa:10
ko:01
fb:10
u9:0
3h:0
kw:0
tu:0
dl
kh
kh:012
wv
wv:01
ol
ol:1+0
x7
x7:01
w4:0
4z:021
hq:1+0
k4:01
ap:1+0
ul
3z
3z:01
w4:0
i8
vf:10
ob:10
z:0
ro:0
wz:0
wz:01
2:02+1
wp:01
nq:0+21
0:01
c9:01
ic:0
ox:0
oy:10
8w
8w:01
wn
wn:01
27:0
c1
c1:01
35:0
p3:0
n5:0
vf
ux:0
8l:0
8l:210
jw:01
l6:01
ca
ph:01
bg:0
tk
tn:01
tn:01
v:01
0:01
6m:0
e:01
v:01
0:01
ar
ar:01
we:0
qe:0
uy
uy:10
lz
1i
1i:01
j2:01
hq:01
hq:012
j2:01
nt:01
2h:0
oy:01
1t
xo
20
e7:01
kw:01
ah
jx:1+0
vs
b3:10
7w:0
po:02+31
7w:01
po:01+2
4c:0
u1
2z:0
pc:0
6y:0
px:0
q2:10
q5:10
w5:0
t2:021
w5:10
k4:01
t2:01
w5:10
ss:01
g9:1+0
ll
ll:01
ps:0
ld:0
2u:0
tx
b0:0
iq
iq:01
r:01
32
td
td:01
td:0 w5:0
uw:01
d7
d7
th
7l:0
eb
eb:10
kh
kh:10
2e
2e:01
dr
it
it:01
q2
q2:120
q2:10
11:0 12:0
44:10
44:10
19:10
1a:10
11:10
16:10
18:10
1b:10
1a:10
1d:10
wh
i9:10
e6:0
ek:0
5:0
6:0+1
5:10
gm
gm:01
if:0
x:0
49:0
7q
7q:01
6c:0
8w:01
1k:01
5x:0
5x:0
7s:0
7v:0
7s:0
85:0
7v:0
9d:0
nd:0
g3:0
ki:0
g3:0
sj:0
oc:0
lm:0
j9:0
dr:0
uj
uj:10
qt
va:0
mu:0
mu:10
mu:10
mz:10
my:10
mw:01
pr:0
q2:0
gz:01
2b:0
tq:0
tq:0
a6:0
wh:0
wh:10
vb
sx
sx:012
cc:0
8d
le:2+01
le:2+01
e6:0
cg:0
6l:0
vw
um
ff
ff:01
fb:0
si
si:10
uj
uj:0
3v:0
pe
pe:10
87:0
hb:0
e4:0
87:0
u4:0
h2
dl
dl:10
mz:0
mz:0
6f:0
7a:0
pg:0
j2
j2:01
2d:0
1x:0
9w:0
w5:0
pe
2l:0
q0:0
q2:10
q4:10
q5:10
2y:0
fv:0
go:0
di:0
d1:0
4z
4z:01
e6:0
rz:0
au:0
s:0
9i:0
i7:0
ry
ry:10
i6
i6:10
vu:102
84:0
2d:0
s8:0
qp
7f:0
ne:0
cg
em:0
38
38:10
2d:0
2k:01
n1:0
e
v2:0
qw:0
d9:0
d9:10
q2:01
dc:01
d9:0,1 d9:10
qb:01
db:01
my:01
oy:01
oy:01
q2:01
b2
vx:0
aa:0
dv:0
lt:01
lt:201
m1:012
o7:0 o8:0
o8:10
o8:0,1 o8:10
o8:10
2a:0
2a:0,1 2a:10
29:10
85:0
e:0 i:0
e:01
u:10
j:210 j:0+21
j:0+21
i:0,21 i:210 i:0+21
j:0+21
j:10
k:120
i:10
j:10
k:0+1
u:10
k:10
h6:0
h6:0
h6:0
bk
vb:0
8v:0
8v:10
8v:10
n2:120
cx:01
cz:201
w0
d8:0
ee:0
ee:0
kl:01 kl:0+1
kl:0
eg:0
g4:0
sf:0
6t:0
nd:0+12
b0:0
c8
aw
aw:10
0:0
42:0
1n:012
sx:012
sx:01
s:01
2:1+0 2:01
1n:0 1o:0
1n:10
1o:0,1 1o:10
32:10 32:1+0
8k:0
8k:10
9h:01
n9:01
n9:01
6m:0
8z:01
a8:01
wj:1,0 wj:01
9l:01 9o:01
al:10
bf:01
aj:2,01 aj:012
at:1,0 at:01
a8:01
al:1,0 al:01
1q:0
43:0
2:01
1n:0
1n:0
2z:0
dx
dx:01
8s
8s:012
uo:0
ub
iw:0
o3:10
dx
dx:10 dx:01
5f:0
8k:0
n9:0
n9:0
ug
2z:0
2y:0
v2:0
d8:0
d8:0+1
eh:01
eg:01
eg:0
ft
qi:01
mp
rj:01
pl:012
fm:0
dg
dg:10
ux:0
tn:0
5
i8
e0
e0:01
li
li:10
md
md:102
eo:0
ux:0
20:0
20:01
20:01
ov:10
og:10
ef
ef:01
a6:0
th
4a:0
ec:0
uq
uq:0+1
ur:20+1
57
57:01
u7:0
iw:0
9e:01
u7:0
h:0
f9:0
91:01
f9:10
sc
px:0
q4:10
2d:0
at:0
2l:0
tk:0
67:0
r5:0
2m:0
2u
2u:10
xq:01
z
up:0
tz
b6:0
3b:0
3b:01
3b:0
3b:0
63:0
3w:0 4s:0
19:01
1i:01
u3:0
uz:0
w9
id:1+02
w9:01
ug:0
sc
a7:0
34:0
m9:01
a7:0
m9:0
m9:01
ky
ky:10
ky:102
ky:210
nx:10
x9:01
w6:0
k4:01
ga:1+0
w5:0
g2:0
xs:0
gd:0+1
sc:0
72:0
62
62:01
v5:0
u5:01
34:0
34
xo:012
v6:0
pz
pz:10
bi:0
7v:0
on:1+0
7v:01
88:210
ok:1+0
q3
r:0
21
21:01
fa:0
hf:0
od:0
1m
1m:10
gj:10
wi:0 wj:0
ju:102
jm:201
et:10
8s
lw:0
lw:01
vb:0
lw:0
m0:01
tm:0
il:0
im:10
cd:0
ae
ae:01
oh:10
oh:10
27:012
m1:10
cu:0 dg:0
l8:01
l8:0+21
le:01
le:0+21
me:1,0+2 me:0+21
qb:01
nw:01
nv:2+01
eb:01
d1:0
o6:1+0
pe:0+1
pe:0+21
o6:1+0
ky:1,0 ky:01
d1:10
cm:10
d3:0
8u:10
dj
dj:10
5n
5n:01
4n
qh
hj
hj:01
3y:0
kd
kd:201
kd:201
kd:10
c1:0
uy:0
e0:0
tc:0
2m:0
tc
km:0
e6:0
it
it:1,0 it:01
m3:0
1r
1r:01
9l
6o:0
vn:01
uw
2d
2d:10
9l:0
o:1+0
e:0
t4:0
9l:0 9m:0 9n:0 9o:0
hx:1+0
9q:10
9p:10 hn:1+0
hn:2+10 hn:21+0
hn:1+0
hn:1,+0 hn:1+0
hn:1+230
hn:1+20
hn:1+20
hn:1+20
26:12+0
9s:10
h5:01
9l:10
9l:0,12 9l:120
9n:0,1 9n:10
9r:10
22:10
p:2+0+1
p:12+0
o:1+0 o:01
uo:01
i4:1+0
9m:0,1 9m:10
u9:0
23:0 24:0
23:10
23:10
o:01
ug:01
uc:0
ja:0
sr
sr:01
cw:0
le:0+12
nv:1+0
su:01
do:10
km:012
oo:0+1
8r:10
cn:20,1 cn:120
oo:10
8q:10
cm:10 cn:10
8q:10
0
0:01 1:01
1:0
nc:0
nc:01
sk:01
i5:01
uq:0
uy:0 7o:0
uy:10
x1:01
s:01
cr
cr:01
wk
wk:01
fx:0
np
np:01
1f:0
5a
uw:1+0
5a:10
4x:1,0 4x:01
8v:01
5b:1,0 5b:01
m3:1,0 m3:01
5m:1,0 5m:01
33
32:1+0
l:0
5x:0
5x:0
34:0
r0:0
50
50:01
kc
1y:0
vj:01
1z:01
1z:10
1z:01
b3
2d:0
gn:01
ug:0
ed:0
fn:0
1n
pi:0
t7:0
b5:0
kf:1,0+2 kf:0+21
99:2+01
m8:01
ti
ti:01
uq
hw:0
aq:1+0
sm:0 sn:0 so:0
im:10
2r
2r:01
t4:01
al:0
22:0
fv
1a
vj
m2
2f:0
6z:0 70:0 71:0
bx:01
o0:01
mb:01
is:01
pp:01
x6:01
70:10
n8:01
71:0,1 71:10
62
62:01
vt:0
fn:0
wm:0
wm:10
d9:0
8r
8r:01
gz:0
gz:10
rj:0
vj
vj:10
vx
cb:0
nx
nx:10
qg
s4
s4:10
ah:01
vt
vt:01
ah:0
19
3s:0
7c:0
34:0
b:0
d:0
22:0
7u
7u:01
u2
ud
90
90:10
r5:0
vj
2m
2m:10
iz:0
j2:10
qw:102
j0:10
qh:10
j1:10
n6:01
qx:201
j2:10
qv:10
7n:0
r5:01
r5:201
v7:0
o5:0
iw:0
nx:0+1
9e:0
n6:0
cd:0
8t:10
8t:10
8t:10
dy:0
4x:0
rs:0
rq:0
rs:0
4x:0 4y:0 4z:0 52:0 53:0
55:10
58:10
54:10
5a:0+1
8u:01 4x:10
4x:10
w8:0
k5:01
gc:01 gc:1+0
xt
xt
xt:01
3a
11:01
1e:0
hr:0
hs:10
hn:01 hr:10
hr:10
hn:021
sq:01
hg:0
i3:0
9p:0
hn:0 ho:0
sh:0
3k:0
fs:0
7w:0
ac:0
ab:10
ac:10
fc:1,+0 fc:1+0
af:10
ad:10
ac:10
xi:0+1
11:0
7g:0
34
7p:0 7q:0
xc:01
a7:01
ag
bu:0
bu:0,1 bu:10
by:10
by:10
bx:10
bx:10
6q:0 6r:0
7r:10
le:2+01
6q:0,1 6q:10
6q:10
m7:01
je:1+02
9b:2+01
ni:01
6s:10
n:0
g3
3a:0
1q:01
1f:01
1q:10
32:10 32:1+0
1q:0
3a:0
11:0
1q:0
2l
2l:01
ty:0
ux:10
iw:0
u4:10
2y:0
z:0
hs
hs
nj
nj:01
fp:0
rz:0
qv
qv:01
b6
ps:0
rp
rr:01
6i
qc:0
qc:10
q8
q8:01
2e
ft:10
ic:0 ie:0
85:10
ic:10
ic:10
id:0+1 w9:01
if:10
dv:0
bd:0
q8:10
q8:01
sd:0
f4:0
ke:0 kf:0
kd:10
hm:0
t9
qp
46:0
qz
qz:102
6w:0
h1:0
aq:0
sf:0
du
b6:0
pb
pb:0
7o:0
x4:01
7b:0
nf:01
q0:0
5u:0
47
iw:0 ix:0 iy:0
nz:0+1 nz:10
o4:01
nv:01
9e:01
9e:201
o3:10
x9:01
nx:0+21
o5:10
o3:0+1 o3:10
nx:10
o2:0+1 o2:10
iy:10
o4:0+1 o4:10
ix:10
5l
5l:10
xa:10
s4
uw
d6:0
js:01
rr:0
ln:10
lo:10
ih:10
l8:0
l8:10
l9:10
7y
eh:0
px
dx
dx:10
tc:0
46:0
5j:0
jx:0
61:0
63:210
63:10
na:01
na:201
vr:10
3r:0 4j:0
ai:01
4z:0 50:0
4z:0,1 4z:10
ww:01
50:0,1 50:10
3d:0
4d:10
j8
62
62:01
55:0
sy:01
rs:01
b6:0
3c
cp
7u:0
oe:0
u4:0
iw:0
eb:0
5c:0
6w:0 6x:0
6w:10
n4:2103
6x:10
xv:1+0
x6:01
pf:10
6w:0,1 6w:10
6w:10
x6
x6:01
uy:0
s:01
ea:0
ma:1,0 ma:01
1l:0
uw
uw:01
cb
wp:002
2d:0
49:0
gz
xb:0
61
61:01
if:0
s:0
3r:0
n
n:01
be:0
kg
qx:0
x2:0
uw
x2:0
fa
7r:01
ug:0
xd
n1:0
le:0
lh:10
sz:10
sv:10
le:10
oi:10
le:10
8r:10
oe:0
uw
h4:0
2d:0
is:0
is:0
is:1,0 is:01
fd:0
2d:0
6z:0
35:0
36
58
3x:0
38
2m
2d:0
8g
cb
54:0
4d:0
gv:0
m9:0 ma:0 mb:0 mc:0 md:0 me:0 mf:0 mg:0 mh:0 mi:0
mc:01
ma:10
md:10
mb:10
me:10
mg:01
mg:0,1 mg:10
n1:10
mb:0,1 mb:10
mb:10
f1:0
vp:01
ah:1,0 ah:01
rs
a
4g:0
ow
tw:0
ov:0
jo:01
qa:0
3t:0
5s:01
rr:0
em:01
61
r7
ib:0
e6
e6:01
ez
ez:0
uy:0
ec:0
t2
45:0
45:01
7z:0
pc:1+0
nx
nx:10
1l:0
ih:01
vd:0
vn:0 vo:0 vp:0
vn:0,1 vn:10
vo:0,1 vo:10
vo:10
jf:0
qd:0
vp
tn:0
dg:0 dh:0
dn:10
kh:102
dh:0,1 dh:10
dm:01
vq:01
dg:0,1 dg:10
kh:01
kh:01
dx:1,0 dx:01
dp:01
vq:01
qo:2+10
di:01
dj:01
hn:0 ho:0
hq:01
hq:0+1
ho:0,+1 ho:0+1
2s:0
2f:0
6z:0
cu:01
7s:0 7t:0 7y:0
7t:0,1 7t:10
89:20,1 89:120
vf:01
7x:10
9d:01
7y:10
86:10
85:01
nd:01
ne:201
88:10 89:10
8a:102
83:01
82:01
r0:0
lu
lu
9z
mp:0
wf
wg:10
20:0
uo:0
ff:0 fg:0
fg:0,1 fg:10
92:01
ju:01
nn:01
re:01
fh:10
r4:01
w5:0
h6:0 vl:0
h6:01
h6:0,1 h6:10
vl:01
4d
o4
ve:0
ty:0
28
bj
s3:0
du:0
2p:0
vy
25:01
25:01+2
25:201
26:01
wg:10
an:01
b4:0
4p:0
jf
jf:10
t6:0
t4:10
ia:10
t2:10
le:10
t2:10
t2:120
t5:10
ei:10
jf:10
vj
i0:10
i6
i6:01
dn
fy:0
7f:0
5c:01
ne:01
1e
rm:0
xa
xa:10
cj:0
cj:0
dp:0
uo
uo:01
at:0
mh
vj:0
rg:0 rh:0
x5:0
vy
li:0 lj:0
lj:10
lj:0,1 lj:10
j6:0
9g:01
8r:0
8s:01
df:0
dm
dm:01
pv:0
6p:0
79:0
2k:0
nw:0
x6:0
6b:0
vj
vj:10
4l:0
us:10
xf:0
2y:0
qw:0
xk
c1
ac
gg
gg:10
dw:0
dv:10
3h:0
ai:01
5q:0
eo:0
oa:0
en:1,0 en:01
69:1,0 69:01
cs:1,0 cs:01
ck:1,0 ck:01
5p:01
2e
wh:01
2m:1,0 2m:01
s
s:01
3o:0
ut:0
8i
85:0
hh:0
1y:0
x2:0
x2:10
wy:0
q3:0
27
js:0
4h:0
4h:0,1 4h:10
sv:01
dm:0
cv:10
dm:10
u4
1e:0
ct:0
ct:01
iq:0 ir:0 is:0 it:0 iv:0
9g:01
p9:1+0
p9:10+2
is:10
ps:10
it:10
iq:10
iq:10
iv:10
iq:10
ir:10
iu:10
2t:01
is:10
tq
tq:01
dx
dx:01
bh:0
2n:0
iw:0
vq
cu:0
pd:0
m7
2m:0
uf:0
pp:0
pp:10
d2:0
d:0
gl
ue:01
hd:0
sr
sr:10
5n:012
of:10 og:10
5t:01
cj:1,0 cj:01
5n:1,0 5n:01
7x:0
1g:0
uo
6n
6n:0
8w:01
2d:0
1y:0
sr
px
fx:0
gm:0
kk:10
l7:10 jz:0+1
jz:0+21 jz:210
l7:210
kn:10
go:10
gn:10
qy:10
qy:210
qz:10
r5:10
sk:10
kv:10
go:10
hr
fa:0
t2
6m:0
s:0
1v
ba:0
2o
2o:1,0 2o:01
ha:0
rv:0
e2:0
83:0
78
h0:0
c5
6h:0
2m:0
pd:0
c0
1e:0
6n:0
bp:0
bp:0
2w:0
cr
cr:01
64
hj:0
7c:0
vy:0
fx
hb:0
px
s9:0
11:0
je
a0:0
ez:0
2t:0
8v:0
91:10
jw:01
9k:10
92:10
8v:10
8w:10
95:10
rb:10
9b:10
90:10
8z:10
9j:10
90
e9:0
kk:01
eb:01
g4:0
kk:0
8v:0
em:0 en:0 ep:0
jv:01
jv:201
eo:10
r5:01
xd:0
e7:0
xv:0
xv:10
xq:0+1
hc:0
7s:0
vl:0
2z:0
qb:0
qb:10
jh
jh:0 ji:0 jj:0 jk:0
jz:10
kg:10
kw:10
jm:2+10
k7:10
kc:10
jm:10
jr:10
jw:10
jw:10
ku:10
2r:0
fc:0 fd:0
fd:0,+21 fd:0+21
pg:0
r6:0
r2
ww:01
3b:0
wp
ws:2+10
wt:10
wn:10
wy:10
wy:10
wu:10
wd:10
wh:10
x4:10
wx:10
pd:0
6k:0
dx:0 dz:0 e0:0 e1:0 lc:0
e6:10
e0:10
om:01
mm:01
e1:10
8s:10
8s:10
8s:10
e5:10
5o:01
2m
e3:0
is
6f
6s:0
fq:0
86
fh:0
g4:0
kj:0
aa:0
a4:0
2y:0
dp:0
8t:10
dp:10
kn:0
rp:0
s9:0
u5:0
u9:0
t6:0
ug:0
13:0
gm:0
j4:0
fy:0
5
n:01
si
dg:0
dp:0
dl:0
s5:0
2u:0
ox:0
8n
8n:10
gh
vq
f2
ff:0 fn:0
fk:01
7n:0
5b
5b:0
5g:10
5d:10
g6:01
mz
ez:0
8q:0
2p:0
ce
1:0
9l:0
9l:01
jg:0
gm:0
ia
r:0
wm:0
vc:0
du
ti
ti:10
5g
vw:01
r4:01
23:0
25:10
c1:0
6q:0
2k:0
db
49
my:0
mv:0
b7
gy
gy:10
oi
to:0
2s:0
2m:0
mv
7k
tv
tv:0
lo
i5:01
i5:0
bo:102
gs:0
hn
9z
qh
9z
cr:0
cr:01
my
9l
c5
nm
vj:0
v0:0
ar:0
9i:0
la:10
s4:10
cl:1,0 cl:01
eb
27:0
1p:01
kh
tn:0
uq:0
4e
38
2e:0
vc
1i:0 1k:0
1k:10
1j:10
1k:10
1j:0+1
vw
uh:0
63
j1
1l:0 1n:0
33:10 33:1+0
1:01
rd:01
uy:0
gi
f1:0
tk:0
nk:0
to:0
ha:0
x3:0
n3:0 n4:0 n5:0
n4:10
nq:120
n3:10
nr:10
a4
fw:0
fw:01
a4
cc
my:0
9r
as:01
vj
iw:0 ob:0
ix:10
ef:0
lk:0
by
dm
74:0
1:01
2p:01
j3:0
kc
kc:10
dv:0
tz:0
fv
1r:0
m2
bo:0
bo:0
69:0 6a:0 6b:0
6a:10
6a:0
2y:0
w3:0
na
s8:0
t2:10
t2:10
s8:10
20
t2
a3
a7:0
6s
eq:1+02
0:01
1n:0
1p:01
35:0
13
2q:10
6j:0
1:0
1f:0 1g:0 7e:0
ot
fr:0
a3
wq:0
ve
ug:0
uz:0
uw:0
cr:0 cs:0
cr:10
es:10
cj:10
5m:01
hr
2d:0
w3:0
ox:0
p0:10
5p:10
t2
0:01
0
0:01
ba:0
qj
nu:0
sd:0
gn:0
2f:0
os:0
gj
lm
vg:10
3f:0
st:01
ai:01
dv
uo
sg:0
bl
ce
cr:0
p2
2l:0
u3:0
rx
5a:0
pf
je:0
g4:0
kw:0 kx:0 ky:0
kv:10
kx:10
kw
kw:0
e8:0
jg
qj
w1:0 w2:0
q:1+0
w1:10
i0
4l:0
r0
qz
1e
tm:0
5d
bo
j2
n3:0
p3
fk:0
r5:0
r5:10
w3:0
7c:0
d1
uw:0 ux:0 uz:0
v:01
67:0
et:1+0
w3:0
rt
sk
f6:0
wa:0
qp
5r
wp:0
9f:0
9f:0
uy
uy:10
rc:0 rd:0 re:0
oy
p0:10
iw:0
5l:0
rk:0
wt:0
q1
3b:0
uw:0
1q:0
xc
0:01
m3:0
xc:0
q7
s4
ss:10
lj:10
wy
wy
mk
83
83:01
vb:0
n:0
q:10
o:10
n:10
rv:0
rv:10
u5:10
n:0
eg:0
rr:0
8p:0
7m
7m:10
ce
dj
5z:0
2d:0
2y:0
qs
2l:0
2l
c6
he:10
xo
eq:0
uy
sr:0
fw
q1
f4:0
u4
n
ta:0
ol
g5:0 g6:0
g5:0,1 g5:10
g6:0,1 g6:10
ft:0
ih
kb:0
kd:10
un:0
v3:0
8n:0 8o:0
5r:0
5r:0
9b:0
x9:0
n4:0
5r:0 5t:0 5u:0 5v:0
1w:0
31:10 31:1+0
1w:01
mg
si:0
oa:0
gw:0
gw:01
gy:0
83
vu:0
5a
3e:0
uo
p8
wa:0
bk
tb:0
he:0
1a
11:0
f5:0
uo:0
qr
hd:0
eq:0 er:0
l3:01
cj:0 ck:0 cl:0
l1:01
v9
xy:0
7d:0
rw
oh
at:0
vl:0
sk:0
uf:0
lm
tn:0
ui:0
xf:0
iz:0
ii
1z
iv
ii
1d
vt
s4
ak:1,0 ak:01
t5:0
oe:0
dd:0
l6:01
as:01
xs:0
5m:0 5n:0 5o:0
l6:01
s9
de:0
j0:0
2s:0
s8
ku
1e:0
oz
xi:0
px:0
n2
xq:0 xr:0
ab
3
3:01
2v:0
fu:0
go:0
9m:0
0:0
td:0
u4
ig:0
ig:0
u5
u5:01
7n:0
9j
vb:0
52:0
vr
0:0
0:0
6o:0
40:0
gm:0
82:0
i3:0
i7:0
2m:0
2q:0
3e:0
2g:0
ft:0
2n:0
e5:0
e5:0
2g:0
2g:0
lf
gg
b2:0
ux:0
he
fz
u5
wg:0
wk
a0
a0
ti
2u:0
2n:1,0 2n:01
9y
f0:0
gw:01
lv:0
e3:0
e3:01
6a
s3:0
2m:0 2n:0 2o:0
c9:0
uf:0
37:0
r0:0
wx
vj:0
gw:0
tj
dx:0
g4:0
g4:0
e3:0
9k:0
kk:0
qi:0
r2:0
28:0
88:0
22:0
xt
27:0
ah:0 ai:0 aj:0 ak:0 al:0
bt
jf:0
uf:0
8b:0
mw:0
ry
ry:00
rt:0
lw:0
o5
72:0
w1:0
hj:0
6q:0
li:0
6q:0`;
